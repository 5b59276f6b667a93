import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/theme';
import { searchCountries } from '@/utils/countries';
import { Button } from './Button';
import { RadioRow } from './ChoiceRows';
import { EmptyState } from './EmptyState';
import { FullScreenModal } from './FullScreenModal';
import { Divider } from './ListGroup';
import { SearchField } from './SearchField';

interface CountryListProps {
  selectedCode: string | null;
  onSelect(code: string): void;
}

interface CountryPickerProps extends CountryListProps {
  isOpen: boolean;
  title?: string;
  /** Offers "Clear", where the country is optional. */
  onClear?(): void;
  onClose(): void;
}

/** Calls `onClose` after a choice as well as on dismissal. */
export function CountryPicker({
  isOpen,
  title = 'Choose a country',
  selectedCode,
  onSelect,
  onClear,
  onClose,
}: CountryPickerProps) {
  function selectCountry(code: string): void {
    onSelect(code);
    onClose();
  }

  function clearCountry(): void {
    onClear?.();
    onClose();
  }

  return (
    <FullScreenModal
      isOpen={isOpen}
      title={title}
      onClose={onClose}
      trailing={
        onClear && selectedCode && <Button label="Clear" variant="link" onPress={clearCountry} />
      }>
      <CountryList selectedCode={selectedCode} onSelect={selectCountry} />
    </FullScreenModal>
  );
}

function CountryList({ selectedCode, onSelect }: CountryListProps) {
  const { bottom } = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const countries = searchCountries(query);
  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search countries" value={query} onChangeText={setQuery} />
      </View>
      {countries.length === 0 ? (
        <EmptyState icon={SearchX} title="No country found" message="Try its English name." />
      ) : (
        <FlashList
          data={countries}
          keyExtractor={country => country.code}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: bottom }}
          ItemSeparatorComponent={Divider}
          renderItem={({ item: { code, name } }) => (
            <RadioRow
              label={name}
              isSelected={code === selectedCode}
              onSelect={() => onSelect(code)}
            />
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
