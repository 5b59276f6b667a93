import { useEffect, useState } from 'react';

/** `isCoolingDown` is true for `durationMs` after `startCooldown`. */
export function useCooldown(durationMs: number) {
  const [isCoolingDown, setIsCoolingDown] = useState(false);

  useEffect(() => {
    if (isCoolingDown) {
      const timer = setTimeout(() => setIsCoolingDown(false), durationMs);
      return () => clearTimeout(timer);
    }
  }, [durationMs, isCoolingDown]);

  return { isCoolingDown, startCooldown: () => setIsCoolingDown(true) };
}
