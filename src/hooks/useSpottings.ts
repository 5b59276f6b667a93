import {
  onlineManager,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { cursorPagination, flattenPages } from '@/services/api/pagination';
import {
  deleteSpotting,
  fetchAlbum,
  fetchSpotting,
  fetchSpottings,
  patchSpottingType,
  type SpottingFilter,
} from '@/services/api/spottings';
import type { Spotting } from '@/services/api/types';
import {
  canRefetch,
  findCachedSpottings,
  removeCachedSpottings,
  setCachedSpotting,
  spottingKeys,
} from '@/services/collection/cache';
import { matchesFilter, slicePages, type SpottingPages } from '@/services/collection/pages';
import { findItem } from '@/services/uploads/queueStore';
import { invalidateProfile, useProfileId } from './useProfile';
import { useApiClient } from './useRuntime';
import { useUploadQueue } from './useUploadQueue';

function shouldRefetch(query: { state: { data: unknown } }): boolean {
  return canRefetch(query.state.data);
}

export type SpottingList = ReturnType<typeof useSpottingList>;

/** The uploaded spottings. When a filter cannot be fetched, it applies to the loaded pages. */
export function useSpottingList(filter: SpottingFilter) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const profileId = useProfileId();
  const queryKey = spottingKeys.list(profileId, filter);
  const query = useInfiniteQuery({
    ...cursorPagination,
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      fetchSpottings(client, { ...filter, cursor: pageParam }, signal),
    refetchOnMount: shouldRefetch,
    refetchOnReconnect: shouldRefetch,
    refetchOnWindowFocus: shouldRefetch,
  });

  const { data, isError } = query;
  const spottings = useMemo(() => {
    if (data || !isError) {
      return data && flattenPages(data);
    }
    const loadedPages = queryClient.getQueryData<SpottingPages>(spottingKeys.list(profileId, {}));
    return loadedPages && flattenPages(loadedPages).filter(item => matchesFilter(item, filter));
  }, [data, isError, filter, profileId, queryClient]);

  /** A list that is too long to refetch starts again from its first page. */
  async function refreshList(): Promise<void> {
    if (onlineManager.isOnline() && !canRefetch(data)) {
      queryClient.setQueryData<SpottingPages>(queryKey, pages => pages && slicePages(pages, 1));
    }
    await Promise.all([query.refetch(), invalidateProfile(queryClient)]);
  }

  return { query, spottings, refreshList };
}

export function useSpottingQuery(spottingId: string) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: spottingKeys.detail(useProfileId(), spottingId),
    staleTime: 0,
    async queryFn({ signal }) {
      const detail = await fetchSpotting(client, spottingId, signal);
      const [listed] = findCachedSpottings(queryClient, [spottingId]);
      if (listed && listed.updatedAt !== detail.updatedAt) {
        setCachedSpotting(queryClient, detail);
      }
      return detail;
    },
  });
}

/** The copy in the loaded pages, which stands in for the detail while that is unavailable. */
export function useListedSpotting(spottingId: string): Spotting | undefined {
  const queryClient = useQueryClient();
  return useMemo(
    () => findCachedSpottings(queryClient, [spottingId])[0],
    [queryClient, spottingId]
  );
}

/** The stars that the loaded spottings among `spottingIds` have earned. */
export function useListedStarCount(spottingIds: string[]): number {
  const queryClient = useQueryClient();
  return useMemo(() => {
    const spottings = findCachedSpottings(queryClient, spottingIds);
    return spottings.reduce((sum, spotting) => sum + spotting.starsAwarded, 0);
  }, [queryClient, spottingIds]);
}

export function useAlbumQuery() {
  const client = useApiClient();
  return useQuery({
    queryKey: spottingKeys.album(useProfileId()),
    queryFn: ({ signal }) => fetchAlbum(client, signal),
  });
}

/** Changes the type on the device while the spotting is queued, and on the backend afterwards. */
export function useChangeTypeMutation(spottingId: string) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const queue = useUploadQueue();
  return useMutation({
    async mutationFn(typeId: string) {
      if (findItem(queue.store.getState(), spottingId)) {
        return queue.changeType(spottingId, typeId);
      }
      setCachedSpotting(queryClient, await patchSpottingType(client, spottingId, typeId));
      invalidateProfile(queryClient);
    },
    onSettled: () =>
      queryClient.invalidateQueries({ queryKey: [...spottingKeys.details, spottingId] }),
  });
}

/** Deletes the queued spottings first, which needs no connection, and stops at the first failure. */
export function useDeleteSpottingsMutation() {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const queue = useUploadQueue();
  return useMutation({
    async mutationFn(spottingIds: string[]) {
      const queuedIds = spottingIds.filter(id => findItem(queue.store.getState(), id));
      await Promise.all(queuedIds.map(id => queue.deleteItem(id)));
      const deletedIds: string[] = [];
      try {
        for (const spottingId of spottingIds.filter(id => !queuedIds.includes(id))) {
          await deleteSpotting(client, spottingId);
          deletedIds.push(spottingId);
        }
      } finally {
        if (deletedIds.length > 0) {
          removeCachedSpottings(queryClient, deletedIds);
          invalidateProfile(queryClient);
        }
      }
    },
  });
}
