import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { TypeRow } from '@/components/guide/TypeRow';
import { Text } from '@/components/Text';
import { useFormationType } from '@/hooks/useGuide';
import type { FormationType } from '@/services/api/types';
import { spacing } from '@/theme';

export function SimilarTypes({ type }: { type: FormationType }) {
  const navigation = useNavigation();
  if (type.similarTypes.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <Text role="heading" variant="section">
        Often confused with
      </Text>
      {type.similarTypes.map(({ typeId, difference }) => (
        <SimilarTypeRow
          key={typeId}
          typeId={typeId}
          difference={difference}
          onPress={() =>
            navigation.navigate('TypeComparison', { typeId: type.id, otherTypeId: typeId })
          }
        />
      ))}
    </View>
  );
}

interface SimilarTypeRowProps {
  typeId: string;
  difference: string;
  onPress(): void;
}

function SimilarTypeRow({ typeId, difference, onPress }: SimilarTypeRowProps) {
  const type = useFormationType(typeId);
  return (
    <TypeRow type={type} label={`Compare with ${type.name}. ${difference}`} onPress={onPress}>
      <Text variant="caption" color="textSecondary">
        {difference}
      </Text>
    </TypeRow>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
