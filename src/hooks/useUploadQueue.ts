import { useStore } from 'zustand';
import { createQueueStore, type QueueState } from '@/services/uploads/queueStore';
import type { UploadQueue } from '@/services/uploads/UploadQueue';
import { useProfileId } from './useProfile';
import { useRuntime } from './useRuntime';

const guestStore = createQueueStore();

/** The signed-in account's queue. The calling component must not be mounted for a guest. */
export function useUploadQueue(): UploadQueue {
  const { uploadQueues } = useRuntime();
  const profileId = useProfileId();
  if (profileId === null) {
    throw new Error('useUploadQueue was called without a signed-in profile');
  }
  return uploadQueues.getQueue(profileId);
}

export function useQueueState<Selection>(selector: (state: QueueState) => Selection): Selection {
  const { uploadQueues } = useRuntime();
  const profileId = useProfileId();
  return useStore(profileId ? uploadQueues.getQueue(profileId).store : guestStore, selector);
}

/** The number of spottings that are still on the device, failed ones included. */
export function usePendingUploadCount(): number {
  return useQueueState(state => state.items.length);
}

/** The sent fraction of the spotting's photo, which is 0 unless it is the active upload. */
export function useUploadFraction(spottingId: string): number {
  return useQueueState(({ progress }) =>
    progress?.activeSpottingId === spottingId ? progress.activeFraction : 0
  );
}
