import { focusManager, onlineManager } from '@tanstack/react-query';
import { PROFILE_QUERY_KEY } from '@/services/api/profile';
import { removeCachedSpottings, setCachedSpotting } from '@/services/collection/cache';
import type { AppRuntime } from '@/services/runtime';
import { getBatchToast } from './batchToast';
import { QueueStorage } from './QueueStorage';
import { UploadQueue } from './UploadQueue';

export interface UploadQueues {
  getQueue(profileId: string): UploadQueue;
  /** Deletes the account's entries and photos from the device. */
  clearQueue(profileId: string): Promise<void>;
}

type RuntimeParts = Pick<
  AppRuntime,
  'apiClient' | 'queryClient' | 'services' | 'sessionStore' | 'toastStore'
>;

function createQueue(runtime: RuntimeParts, profileId: string): UploadQueue {
  const { apiClient, queryClient, services, sessionStore, toastStore } = runtime;
  const getIsSignedIn = () => sessionStore.getState().profile?.id === profileId;
  return new UploadQueue(new QueueStorage(services, profileId), {
    client: apiClient,
    getIsOnline: () => onlineManager.isOnline(),
    getIsSignedIn,
    onUploaded(spotting) {
      if (getIsSignedIn()) {
        setCachedSpotting(queryClient, spotting);
      }
    },
    onTombstoneSent(spottingId) {
      removeCachedSpottings(queryClient, [spottingId]);
      queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY });
    },
    onBatchEnded(result) {
      const toast = getBatchToast(result);
      if (toast && getIsSignedIn()) {
        toastStore.getState().showToast(toast.message, toast.kind);
      }
      if (result.uploadedCount > 0) {
        queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY });
      }
    },
  });
}

/** Keeps one queue per account, and ties the queues to the session and the network state. */
export function createUploadQueues(runtime: RuntimeParts): UploadQueues {
  const { sessionStore } = runtime;
  const queuesByProfileId = new Map<string, UploadQueue>();

  function getQueue(profileId: string): UploadQueue {
    const queue = queuesByProfileId.get(profileId) ?? createQueue(runtime, profileId);
    queuesByProfileId.set(profileId, queue);
    return queue;
  }

  function sendTombstones(): void {
    const { profile } = sessionStore.getState();
    if (profile) {
      getQueue(profile.id).sendTombstones();
    }
  }

  sessionStore.subscribe(({ profile }, { profile: previousProfile }) => {
    if (profile?.id === previousProfile?.id) {
      return;
    }
    if (previousProfile) {
      getQueue(previousProfile.id).cancelUploads();
    }
    sendTombstones();
  });
  onlineManager.subscribe(sendTombstones);
  focusManager.subscribe(sendTombstones);
  sendTombstones();

  return { getQueue, clearQueue: profileId => getQueue(profileId).clear() };
}
