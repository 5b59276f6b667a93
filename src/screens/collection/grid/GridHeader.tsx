import { StyleSheet, View } from 'react-native';
import { ErrorBanner } from '@/components/Banner';
import { useIsConnected } from '@/hooks/useRuntime';
import type { SpottingList } from '@/hooks/useSpottings';
import type { Profile } from '@/services/api/types';
import { spacing } from '@/theme';
import { FilterChips, isFiltered, type FilterProps } from './FilterChips';
import { CELL_PADDING } from './GridCell';
import { SummaryCard } from './SummaryCard';

export interface GridSectionProps extends FilterProps {
  profile: Profile;
  list: SpottingList;
}

export function GridHeader({ profile, list, ...filterProps }: GridSectionProps) {
  const { query, spottings, refreshList } = list;
  const isConnected = useIsConnected();
  const isOutdated = spottings !== undefined && query.isError && !query.isFetchNextPageError;
  return (
    <View style={styles.header}>
      <SummaryCard profile={profile} />
      {isOutdated && isConnected && <ErrorBanner error={query.error} onRetry={refreshList} />}
      {(profile.spottingCount > 0 || isFiltered(filterProps.filter)) && (
        <View style={styles.filters}>
          <FilterChips {...filterProps} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: CELL_PADDING },
  filters: { marginHorizontal: -spacing.lg, marginBottom: -spacing.sm },
});
