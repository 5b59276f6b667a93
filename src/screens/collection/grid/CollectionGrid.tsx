import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { loadNextPage } from '@/components/PagedList';
import { PullToRefresh } from '@/components/PullToRefresh';
import { useSpottingList } from '@/hooks/useSpottings';
import { useQueueState } from '@/hooks/useUploadQueue';
import type { SpottingFilter } from '@/services/api/spottings';
import type { Profile } from '@/services/api/types';
import { spacing } from '@/theme';
import { useGridLayout } from '../useGridLayout';
import type { Selection } from '../useSelection';
import { QueuedCell, UploadedCell } from './cells';
import { CELL_PADDING } from './GridCell';
import { createGridEntries, isHeading, type GridEntry } from './gridEntries';
import { GridFooter } from './GridFooter';
import { GridHeader } from './GridHeader';
import { MonthHeading, PendingHeading } from './headings';

interface CollectionGridProps {
  profile: Profile;
  selection: Selection;
}

export function CollectionGrid({ profile, selection }: CollectionGridProps) {
  const listRef = useRef<FlashListRef<GridEntry>>(null);
  const [filter, setFilter] = useState<SpottingFilter>({});
  const { columnCount, cellAspectRatio } = useGridLayout();
  const list = useSpottingList(filter);
  const queueItems = useQueueState(state => state.items);
  const tombstoneIds = useQueueState(state => state.tombstoneIds);
  const entries = useMemo(
    () => createGridEntries(queueItems, tombstoneIds, list.spottings ?? []),
    [queueItems, tombstoneIds, list.spottings]
  );

  useScrollToTop(listRef);
  const previousQueueLength = useRef(queueItems.length);
  useEffect(() => {
    // Shows a spotting that has just been saved.
    if (queueItems.length > previousQueueLength.current) {
      setFilter({});
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
    previousQueueLength.current = queueItems.length;
  }, [queueItems.length]);

  function renderEntry({ item: entry }: { item: GridEntry }) {
    const cellProps = {
      aspectRatio: cellAspectRatio,
      isSelected: selection.isActive ? selection.spottingIds.has(entry.key) : undefined,
      onToggle: selection.toggleSpotting,
    };
    switch (entry.kind) {
      case 'pending_heading':
        return <PendingHeading />;
      case 'month_heading':
        return <MonthHeading monthKey={entry.monthKey} />;
      case 'queued':
        return <QueuedCell item={entry.item} {...cellProps} />;
      case 'uploaded':
        return <UploadedCell spotting={entry.spotting} {...cellProps} />;
    }
  }

  return (
    <FlashList
      key={columnCount}
      ref={listRef}
      testID="collection-grid"
      data={entries}
      numColumns={columnCount}
      keyExtractor={entry => entry.key}
      getItemType={entry => entry.kind}
      overrideItemLayout={(layout, entry) => {
        layout.span = isHeading(entry) ? columnCount : 1;
      }}
      renderItem={renderEntry}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <GridHeader profile={profile} list={list} filter={filter} onFilterChange={setFilter} />
      }
      ListFooterComponent={
        <GridFooter profile={profile} list={list} filter={filter} onFilterChange={setFilter} />
      }
      ListFooterComponentStyle={styles.footer}
      // It would otherwise take the first tap in the type filter's modal to close the keyboard.
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh onRefresh={list.refreshList} />}
      onEndReachedThreshold={2}
      onEndReached={() => loadNextPage(list.query)}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg - CELL_PADDING, paddingBottom: spacing.lg },
  // Centres an empty or error state in the remaining height.
  footer: { flexGrow: 1 },
});
