import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useTheme } from '@/theme';
import { ErrorBanner } from './Banner';
import { ErrorState } from './ErrorState';
import { Skeleton, SkeletonBlock } from './Skeleton';

const SKELETON_ROW_COUNT = 6;

interface PagedListProps<Item> {
  /** An infinite query whose `select` flattens its pages. */
  query: UseInfiniteQueryResult<Item[]>;
  renderItem: ListRenderItem<Item>;
  keyExtractor(item: Item): string;
  empty: ReactElement;
  header?: ReactElement;
}

/** A list of cards with its loading, error and empty states, which loads pages as it scrolls. */
export function PagedList<Item>({ query, empty, header, ...listProps }: PagedListProps<Item>) {
  const { bottom } = useSafeAreaInsets();
  if (!query.data) {
    return query.isError ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <RowSkeleton />
    );
  }
  if (query.data.length === 0) {
    return empty;
  }
  return (
    <FlashList
      {...listProps}

      data={query.data}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: spacing.lg, paddingBottom: bottom + spacing.lg }}
      ListHeaderComponent={header}
      ItemSeparatorComponent={Separator}
      ListFooterComponent={<PageFooter query={query} />}
      onEndReached={() => loadNextPage(query)}
    />
  );
}

/** For a list's `onEndReached`. After a failure, only the footer's Retry asks again. */
export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
    query.fetchNextPage();
  }
}

interface PageFooterProps {
  query: UseInfiniteQueryResult;
}

/** The spinner or the error of the page that is being appended. */
export function PageFooter({ query }: PageFooterProps) {
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator aria-label="Loading more" color={colors.accent} style={styles.footer} />
    );
  }
  if (query.isFetchNextPageError) {
    return <ErrorBanner error={query.error} onRetry={query.fetchNextPage} style={styles.footer} />;
  }
  return null;
}

function RowSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <SkeletonBlock key={index} height={72} />
      ))}
    </Skeleton>
  );
}

function Separator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sm, padding: spacing.lg },
  separator: { height: spacing.sm },
  footer: { marginVertical: spacing.lg },
});
