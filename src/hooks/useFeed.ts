import {
  useInfiniteQuery,
  useMutation,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { ApiError } from '@/services/api/errors';
import { castVote, fetchFeed, reportSpotting, type FeedOrder } from '@/services/api/feed';
import { cursorPagination, flattenPages } from '@/services/api/pagination';
import type { FeedItem, Page, ReportInput, VoteInput } from '@/services/api/types';
import { useProfileId } from './useProfile';
import { useApiClient, useRuntime } from './useRuntime';

/** The next page loads while this many items remain, so that Judge never waits for it. */
const MIN_BUFFERED_ITEM_COUNT = 4;
/** The spotting is gone, closed, changed or already judged: there is nothing to retry. */
const OBSOLETE_ITEM_STATUSES = [403, 404, 409];

type FeedPages = InfiniteData<Page<FeedItem>>;

export function invalidateFeed(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['feed'] });
}

/** Removes the spotter's items from the cached pages of every order. */
export function removeSpotterFromFeed(queryClient: QueryClient, spotterId: string): void {
  queryClient.setQueriesData<FeedPages>(
    { queryKey: ['feed'] },
    feed =>
      feed && {
        ...feed,
        pages: feed.pages.map(page => ({
          ...page,
          items: page.items.filter(item => item.spotter.id !== spotterId),
        })),
      }
  );
}

/** The feed without its hidden items. `refreshFeed` starts again from the first page. */
export function useFeedQuery(order: FeedOrder) {
  const { apiClient, queryClient, feedStore } = useRuntime();
  const { hiddenIds, clearHiddenItems } = useStore(feedStore);
  const queryKey = ['feed', useProfileId(), order];
  const query = useInfiniteQuery({
    ...cursorPagination,
    queryKey,
    queryFn: ({ pageParam }) => fetchFeed(apiClient, order, pageParam),
    select: useCallback(
      (data: FeedPages) => flattenPages(data).filter(item => !hiddenIds.has(item.id)),
      [hiddenIds]
    ),
  });

  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const isRunningLow = data !== undefined && data.length < MIN_BUFFERED_ITEM_COUNT;
  useEffect(() => {
    if (isRunningLow && hasNextPage && !isFetching && !isError) {
      fetchNextPage({ cancelRefetch: false });
    }
  }, [fetchNextPage, hasNextPage, isError, isFetching, isRunningLow]);

  async function refreshFeed(): Promise<void> {
    queryClient.setQueryData<FeedPages>(
      queryKey,
      feed => feed && { pages: feed.pages.slice(0, 1), pageParams: feed.pageParams.slice(0, 1) }
    );
    if ((await query.refetch()).isSuccess) {
      // The other order's pages still hold the judged items.
      queryClient.removeQueries({ queryKey: ['feed'], type: 'inactive' });
      clearHiddenItems();
    }
  }

  return { query, refreshFeed };
}

/** Resolves to whether the vote was stored. An obsolete item is not an error. */
export function useCastVoteMutation(spottingId: string) {
  const client = useApiClient();
  const { feedStore } = useRuntime();
  return useMutation({
    async mutationFn(vote: VoteInput) {
      try {
        await castVote(client, spottingId, vote);
        return true;
      } catch (error) {
        if (
          error instanceof ApiError &&
          OBSOLETE_ITEM_STATUSES.includes(error.details.status ?? 0)
        ) {
          return false;
        }
        throw error;
      }
    },
    // Unlike the callbacks of `mutate`, this also runs if Judge closes during the request.
    onSuccess: () => feedStore.getState().hideItem(spottingId),
  });
}

export function useReportMutation(spottingId: string) {
  const client = useApiClient();
  const { feedStore } = useRuntime();
  return useMutation({
    mutationFn: (report: ReportInput) => reportSpotting(client, spottingId, report),
    onSuccess: () => feedStore.getState().hideItem(spottingId),
  });
}
