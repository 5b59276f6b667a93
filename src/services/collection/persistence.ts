import type { QueryClient } from '@tanstack/react-query';
import type { AlbumEntry } from '@/services/api/types';
import { getAccountKey, readEntry, writeEntry } from '@/services/storage/entries';
import type { KeyValueStorage } from '@/services/types';
import type { SessionStore } from '@/store/sessionStore';
import { MAX_REFETCHED_PAGE_COUNT, spottingKeys } from './cache';
import { slicePages, type SpottingPages } from './pages';

const ENTRY_NAME = 'collection';

/** The newest pages of the unfiltered list, and the album. Its size has a fixed bound. */
interface CollectionSnapshot {
  list?: SpottingPages;
  album?: AlbumEntry[];
}

function createSnapshot(queryClient: QueryClient, profileId: string): CollectionSnapshot {
  const list = queryClient.getQueryData<SpottingPages>(spottingKeys.list(profileId, {}));
  return {
    list: list && slicePages(list, MAX_REFETCHED_PAGE_COUNT),
    album: queryClient.getQueryData<AlbumEntry[]>(spottingKeys.album(profileId)),
  };
}

function isSameSnapshot(first: CollectionSnapshot, second: CollectionSnapshot): boolean {
  const firstParts = [first.album, ...(first.list?.pages ?? [])];
  const secondParts = [second.album, ...(second.list?.pages ?? [])];
  return (
    firstParts.length === secondParts.length &&
    firstParts.every((part, index) => part === secondParts[index])
  );
}

async function restoreSnapshot(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  profileId: string
): Promise<void> {
  const key = getAccountKey(profileId, ENTRY_NAME);
  const snapshot = await readEntry<CollectionSnapshot>(storage, key);
  // `updatedAt: 0` marks the data as stale, so that it is refetched when it is first shown.
  queryClient.setQueryData(spottingKeys.list(profileId, {}), snapshot?.list, { updatedAt: 0 });
  queryClient.setQueryData(spottingKeys.album(profileId), snapshot?.album, { updatedAt: 0 });
}

/**
 * Restores the signed-in account's collection for offline reading, stores later changes and
 * removes it at sign-out. It is only a cache, so storage failures are ignored.
 */
export async function persistCollection(
  queryClient: QueryClient,
  sessionStore: SessionStore,
  storage: KeyValueStorage
): Promise<void> {
  let storedSnapshot: CollectionSnapshot = {};
  const { profile: initialProfile } = sessionStore.getState();
  queryClient.setQueryDefaults(spottingKeys.lists, { gcTime: Infinity });
  queryClient.setQueryDefaults(spottingKeys.albums, { gcTime: Infinity });
  if (initialProfile) {
    await Promise.allSettled([restoreSnapshot(queryClient, storage, initialProfile.id)]);
    storedSnapshot = createSnapshot(queryClient, initialProfile.id);
  }

  queryClient.getQueryCache().subscribe(event => {
    const { profile } = sessionStore.getState();
    if (!profile || event.type !== 'updated' || event.action.type !== 'success') {
      return;
    }
    const snapshot = createSnapshot(queryClient, profile.id);
    if (!isSameSnapshot(snapshot, storedSnapshot)) {
      storedSnapshot = snapshot;
      Promise.allSettled([writeEntry(storage, getAccountKey(profile.id, ENTRY_NAME), snapshot)]);
    }
  });

  sessionStore.subscribe(({ profile }, { profile: previousProfile }) => {
    if (previousProfile && !profile) {
      storedSnapshot = {};
      Promise.allSettled([storage.removeItem(getAccountKey(previousProfile.id, ENTRY_NAME))]);
    }
  });
}
