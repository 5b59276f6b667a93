import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { ErrorBanner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { loadNextPage, PageFooter } from '@/components/PagedList';
import { PullToRefresh } from '@/components/PullToRefresh';
import { useFeedQuery } from '@/hooks/useFeed';
import { useIsConnected, useRuntime } from '@/hooks/useRuntime';
import type { FeedOrder } from '@/services/api/feed';
import type { FeedItem } from '@/services/api/types';
import { spacing } from '@/theme';
import { FeedCard, FeedSkeleton } from './FeedCard';

export function FeedList({ order }: { order: FeedOrder }) {
  const navigation = useNavigation();
  const { queryClient } = useRuntime();
  const isConnected = useIsConnected();
  const { query, refreshFeed } = useFeedQuery(order);
  const openJudge = useCallback(
    (item: FeedItem) => navigation.navigate('Judge', { spottingId: item.id, order }),
    [navigation, order]
  );
  useFocusEffect(
    useCallback(() => {
      queryClient.refetchQueries(
        { queryKey: ['feed'], type: 'active', stale: true },
        { cancelRefetch: false }
      );
    }, [queryClient])
  );

  if (!query.data || (query.data.length === 0 && query.hasNextPage)) {
    return query.isError ? (
      <ErrorState error={query.error} onRetry={refreshFeed} />
    ) : (
      <FeedSkeleton />
    );
  }
  const refreshError = query.isRefetchError && isConnected && (
    <ErrorBanner error={query.error} onRetry={refreshFeed} style={styles.error} />
  );
  if (query.data.length === 0) {
    return (
      <>
        {refreshError}
        <EmptyState
          illustrationId="stratocumulus"
          title="Nothing to judge right now"
          message="New skies arrive from all over the world. Look in again later."
          refreshControl={<PullToRefresh onRefresh={refreshFeed} />}
          action={{
            label: 'Check again',
            variant: 'tinted',
            icon: RefreshCw,
            isLoading: query.isFetching,
            onPress: refreshFeed,
          }}
        />
      </>
    );
  }
  return (
    <>
      {refreshError}
      <FlashList
        data={query.data}
        keyExtractor={item => item.id}
        renderItem={({ item }) => <FeedCard item={item} onPress={openJudge} />}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<PullToRefresh onRefresh={refreshFeed} />}
        onEndReached={() => loadNextPage(query)}
        onEndReachedThreshold={2}
        ListFooterComponent={<PageFooter query={query} />}
        ListFooterComponentStyle={styles.footer}
      />
    </>
  );
}

const styles = StyleSheet.create({
  error: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  footer: { paddingHorizontal: spacing.lg },
});
