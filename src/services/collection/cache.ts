import type { Query, QueryClient } from '@tanstack/react-query';
import type { SpottingFilter } from '@/services/api/spottings';
import type { Outcome, Spotting } from '@/services/api/types';
import { matchesFilter, removeSpottings, upsertSpotting, type SpottingPages } from './pages';

/** A refetch requests every loaded page in turn, so a longer list is only patched in place. */
export const MAX_REFETCHED_PAGE_COUNT = 5;

export const spottingKeys = {
  all: ['spottings'] as const,
  lists: ['spottings', 'list'] as const,
  details: ['spottings', 'detail'] as const,
  albums: ['spottings', 'album'] as const,
  list: (profileId: string | null, filter: SpottingFilter) =>
    ['spottings', 'list', profileId, filter] as const,
  detail: (profileId: string | null, spottingId: string) =>
    ['spottings', 'detail', spottingId, profileId] as const,
  album: (profileId: string | null) => ['spottings', 'album', profileId] as const,
};

export function canRefetch(data: unknown): boolean {
  const pages = (data as Partial<SpottingPages> | undefined)?.pages ?? [];
  return pages.length <= MAX_REFETCHED_PAGE_COUNT;
}

/** Refetches the details, the album and each list that is short enough. */
export function invalidateSpottings(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({
    queryKey: spottingKeys.all,
    predicate: query => canRefetch(query.state.data),
  });
}

function getListFilter(query: Query): SpottingFilter {
  return (query.queryKey as ReturnType<typeof spottingKeys.list>)[3];
}

function updateLists(
  queryClient: QueryClient,
  updatePages: (data: SpottingPages, filter: SpottingFilter) => SpottingPages
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey: spottingKeys.lists })) {
    const { data, dataUpdatedAt, fetchStatus } = query.state;
    if (data) {
      const pages = updatePages(data as SpottingPages, getListFilter(query));
      queryClient.setQueryData(query.queryKey, pages, { updatedAt: dataUpdatedAt });
    }
    if (fetchStatus === 'fetching') {
      // The request in flight started from the old pages and would undo the update.
      restartFetch(queryClient, query);
    }
  }
}

async function restartFetch(queryClient: QueryClient, query: Query): Promise<void> {
  const { queryKey } = query;
  await queryClient.cancelQueries({ queryKey, exact: true });
  if (canRefetch(query.state.data)) {
    await queryClient.refetchQueries({ queryKey, exact: true });
  }
}

/** The loaded copy of each of the spottings that has one, found in a single pass. */
export function findCachedSpottings(queryClient: QueryClient, spottingIds: string[]): Spotting[] {
  const missingIds = new Set(spottingIds);
  return queryClient
    .getQueriesData<SpottingPages>({ queryKey: spottingKeys.lists })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(page => page.items.filter(({ id }) => missingIds.delete(id)));
}

/** Adds, replaces or removes `spotting` in each loaded list, according to the list's filter. */
export function setCachedSpotting(queryClient: QueryClient, spotting: Spotting): void {
  updateLists(queryClient, (data, filter) =>
    matchesFilter(spotting, filter)
      ? upsertSpotting(data, spotting)
      : removeSpottings(data, [spotting.id])
  );
}

export function removeCachedSpottings(queryClient: QueryClient, spottingIds: string[]): void {
  updateLists(queryClient, data => removeSpottings(data, spottingIds));
  queryClient.invalidateQueries({ queryKey: spottingKeys.albums });
  // A first-of-type bonus can move to another spotting.
  queryClient.invalidateQueries({ queryKey: spottingKeys.details, refetchType: 'none' });
}

/** Shows a decision in the loaded lists without refetching their pages. */
export function applyOutcome(queryClient: QueryClient, outcome: Outcome): void {
  if (outcome.role !== 'owner') {
    return;
  }
  const { spottingId, state, starsAwarded } = outcome;
  const [spotting] = findCachedSpottings(queryClient, [spottingId]);
  if (spotting) {
    setCachedSpotting(queryClient, { ...spotting, state, starsAwarded });
  }
  queryClient.invalidateQueries({ queryKey: [...spottingKeys.details, spottingId] });
  queryClient.invalidateQueries({ queryKey: spottingKeys.albums });
}
