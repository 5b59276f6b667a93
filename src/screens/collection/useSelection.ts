import { useCallback, useMemo, useState } from 'react';
import { useHardwareBack } from '@/hooks/useHardwareBack';

export interface Selection {
  isActive: boolean;
  spottingIds: ReadonlySet<string>;
  startSelecting(): void;
  stopSelecting(): void;
  /** Also starts selecting. Its identity is stable, so that memoized cells can take it. */
  toggleSpotting(spottingId: string): void;
}

export function useSelection(): Selection {
  const [spottingIds, setSpottingIds] = useState<ReadonlySet<string> | null>(null);
  useHardwareBack(spottingIds !== null, () => setSpottingIds(null));

  const toggleSpotting = useCallback((spottingId: string) => {
    setSpottingIds(currentIds => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(spottingId)) {
        nextIds.add(spottingId);
      }
      return nextIds;
    });
  }, []);

  return useMemo(
    () => ({
      isActive: spottingIds !== null,
      spottingIds: spottingIds ?? new Set(),
      startSelecting: () => setSpottingIds(new Set()),
      stopSelecting: () => setSpottingIds(null),
      toggleSpotting,
    }),
    [spottingIds, toggleSpotting]
  );
}
