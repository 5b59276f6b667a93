import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { TypeRow } from '@/components/guide/TypeRow';
import { Text } from '@/components/Text';
import { useFormationType } from '@/hooks/useGuide';
import type { SpottingDetail } from '@/services/api/types';
import { spacing } from '@/theme';
import { formatCount } from '@/utils/text';

type Suggestion = SpottingDetail['suggestions'][number];

export function SuggestedTypes({ suggestions }: { suggestions: Suggestion[] }) {
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <Text role="heading" variant="section">
        What others saw
      </Text>
      {suggestions.map(suggestion => (
        <SuggestionRow key={suggestion.typeId} {...suggestion} />
      ))}
    </View>
  );
}

function SuggestionRow({ typeId, count }: Suggestion) {
  const navigation = useNavigation();
  const type = useFormationType(typeId);
  const countText = `Suggested by ${formatCount(count, 'spotter')}`;
  return (
    <TypeRow
      type={type}
      label={`${type.name}. ${countText}`}
      onPress={() => navigation.navigate('GuideDetail', { typeId })}>
      <Text variant="caption" color="textSecondary">
        {countText}
      </Text>
    </TypeRow>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginVertical: spacing.xs },
});
