import { useEffect, useState } from 'react';

/** Counts against the clock, so it stays right while the user is away in their mail app. */
export function useCountdown(durationSeconds: number) {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [now, setNow] = useState(startedAt);
  const remainingSeconds = Math.max(0, durationSeconds - Math.floor((now - startedAt) / 1000));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (isRunning) {
      const timer = setInterval(() => setNow(Date.now()), 1000);
      return () => clearInterval(timer);
    }
  }, [isRunning]);

  function restartCountdown(): void {
    const restartedAt = Date.now();
    setStartedAt(restartedAt);
    setNow(restartedAt);
  }

  return { remainingSeconds, restartCountdown };
}
