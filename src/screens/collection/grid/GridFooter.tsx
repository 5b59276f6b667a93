import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { PageFooter } from '@/components/PagedList';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { useQueueState } from '@/hooks/useUploadQueue';
import { spacing } from '@/theme';
import { useGridLayout } from '../useGridLayout';
import { isFiltered } from './FilterChips';
import { CELL_PADDING } from './GridCell';
import type { GridSectionProps } from './GridHeader';

const SKELETON_ROW_COUNT = 4;

/** The loading, error and empty states of the uploaded spottings, below any pending uploads. */
export function GridFooter({ profile, list, filter, onFilterChange }: GridSectionProps) {
  const navigation = useNavigation();
  const { query, spottings, refreshList } = list;
  const isQueueEmpty = useQueueState(state => state.isLoaded && state.items.length === 0);

  if (!spottings && !query.isError) {
    return <GridSkeleton />;
  }
  if (!spottings && profile.spottingCount > 0) {
    return <ErrorState error={query.error} onRetry={refreshList} />;
  }
  if (spottings?.length || query.hasNextPage) {
    return <PageFooter query={query} />;
  }
  if (isFiltered(filter)) {
    return (
      <EmptyState
        icon={SearchX}
        title="Nothing matches"
        message={
          query.isError
            ? 'None of the spottings saved on this phone fits these filters.'
            : 'None of your spottings fits these filters.'
        }
        action={{ label: 'Show all', variant: 'tinted', onPress: () => onFilterChange({}) }}
      />
    );
  }
  return (
    isQueueEmpty && (
      <EmptyState
        illustrationId="cumulus"
        title="No spottings yet — look up!"
        message="Photograph any cloud and we'll help you name it."
        action={{ label: 'Spot', icon: Camera, onPress: () => navigation.navigate('Spot') }}
      />
    )
  );
}

function GridSkeleton() {
  const { columnCount, cellAspectRatio } = useGridLayout();
  return (
    <Skeleton>
      <SkeletonBlock width={140} height={20} style={styles.heading} />
      {Array.from({ length: SKELETON_ROW_COUNT }, (_row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: columnCount }, (_cell, columnIndex) => (
            <SkeletonBlock
              key={columnIndex}
              style={[styles.cell, { aspectRatio: cellAspectRatio }]}
            />
          ))}
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.lg + 2, marginBottom: spacing.sm, marginLeft: CELL_PADDING },
  row: { flexDirection: 'row' },
  cell: { flex: 1, margin: CELL_PADDING },
});
