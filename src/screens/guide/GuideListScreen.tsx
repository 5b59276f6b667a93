import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoTypesFound } from '@/components/guide/NoTypesFound';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { TabHeader } from '@/components/TabHeader';
import { useIsSingleColumn } from '@/hooks/useIsSingleColumn';
import type { FormationType } from '@/services/api/types';
import { spacing } from '@/theme';
import { GUIDE_CARD_MARGIN, GuideCard } from './GuideCard';
import { GuideFilterChips } from './GuideFilterChips';
import { IdentifyPrompt } from './IdentifyPrompt';
import { useGuideSearch } from './useGuideSearch';

export function GuideListScreen() {
  const { results, totalCount, query, setQuery, filters, setFilters, clearSearch } =
    useGuideSearch();
  const layout = useIsSingleColumn() ? 'row' : 'tile';
  const listRef = useRef<FlashListRef<FormationType>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filters]);

  const isNarrowed = results.length < totalCount;
  const countText = isNarrowed ? `${results.length} of ${totalCount}` : totalCount;

  return (
    <Screen>
      <OfflineBanner />
      <TabHeader title="Guide" subtitle={`${countText} clouds and optical effects`} />
      <View style={styles.search}>
        <SearchField label="Search by name or look" value={query} onChangeText={setQuery} />
      </View>
      <GuideFilterChips filters={filters} onChange={setFilters} />
      {results.length === 0 ? (
        <NoTypesFound
          action={{ label: `Show all ${totalCount}`, variant: 'tinted', onPress: clearSearch }}
        />
      ) : (
        <FlashList
          // The key discards the row heights measured for the other layout.
          key={layout}
          ref={listRef}
          data={results}
          numColumns={layout === 'row' ? 1 : 2}
          keyExtractor={type => type.id}
          renderItem={({ item }) => <GuideCard type={item} layout={layout} />}
          ListHeaderComponent={isNarrowed ? null : IdentifyPrompt}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  list: { paddingHorizontal: spacing.lg - GUIDE_CARD_MARGIN, paddingBottom: spacing.md },
});
