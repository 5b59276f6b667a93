import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGuide } from '@/hooks/useGuide';
import type { FormationType } from '@/services/api/types';
import { spacing } from '@/theme';
import { searchFormationTypes } from '@/utils/formationTypes';
import { SearchField } from '../SearchField';
import { Text } from '../Text';
import { NoTypesFound } from './NoTypesFound';
import { TypeRow } from './TypeRow';

/** A string is a section heading. */
type PickerItem = FormationType | string;

interface TypePickerListProps {
  /** Listed first, until the user searches. */
  suggestedTypeIds?: string[];
  excludedTypeId?: string;
  /** Makes the rows radio buttons; null has none selected. */
  selectedTypeId?: string | null;
  onSelect(typeId: string): void;
}

function groupSuggestions(types: FormationType[], suggestedTypeIds: string[]): PickerItem[] {
  const suggestedTypes = types.filter(type => suggestedTypeIds.includes(type.id));
  const otherTypes = types.filter(type => !suggestedTypeIds.includes(type.id));
  return suggestedTypes.length === 0
    ? types
    : ['Suggested', ...suggestedTypes, 'Everything else', ...otherTypes];
}

/** A searchable list of every type. It fills its parent and has its own screen padding. */
export function TypePickerList({
  suggestedTypeIds = [],
  excludedTypeId,
  selectedTypeId,
  onSelect,
}: TypePickerListProps) {
  const { bottom } = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const types = useGuide().types.filter(type => type.id !== excludedTypeId);
  const items = query
    ? searchFormationTypes(types, query)
    : groupSuggestions(types, suggestedTypeIds);

  function renderItem({ item }: { item: PickerItem }) {
    if (typeof item === 'string') {
      return (
        <Text role="heading" variant="captionStrong" color="textSecondary" style={styles.heading}>
          {item}
        </Text>
      );
    }
    return (
      <View style={styles.row}>
        <TypeRow
          type={item}
          label={`${item.name}. ${item.keyFeatures[0]}`}
          isSelected={selectedTypeId === undefined ? undefined : item.id === selectedTypeId}
          onPress={() => onSelect(item.id)}>
          <Text variant="caption" color="textSecondary">
            {item.keyFeatures[0]}
          </Text>
        </TypeRow>
      </View>
    );
  }

  return (
    <View style={styles.picker}>
      <View style={styles.search}>
        <SearchField label="Search by name or look" value={query} onChangeText={setQuery} />
      </View>
      {items.length === 0 ? (
        <NoTypesFound />
      ) : (
        // The key returns the list to its top when the results change.
        <FlashList
          key={query}
          data={items}
          renderItem={renderItem}
          keyExtractor={item => (typeof item === 'string' ? item : item.id)}
          getItemType={item => typeof item}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: bottom + spacing.md }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1 },
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
