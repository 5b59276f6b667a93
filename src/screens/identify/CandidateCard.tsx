import Sun from 'lucide-react-native/icons/sun';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { TypeRow } from '@/components/guide/TypeRow';
import { Text } from '@/components/Text';
import type { FormationType } from '@/services/api/types';
import { spacing } from '@/theme';

interface CandidateCardProps {
  type: FormationType;
  sunConflict?: string | null;
  /** Omit it for a card that opens something instead of selecting the type. */
  isSelected?: boolean;
  onPress(): void;
}

export function CandidateCard({ type, sunConflict, isSelected, onPress }: CandidateCardProps) {
  const [distinguishingFeature] = type.keyFeatures;
  return (
    <TypeRow
      type={type}
      label={[type.name, distinguishingFeature, sunConflict].filter(Boolean).join('. ')}
      isSelected={isSelected}
      onPress={onPress}>
      <Text variant="caption" color="textSecondary">
        {distinguishingFeature}
      </Text>
      {sunConflict && (
        <View style={styles.conflict}>
          <Badge tone="warning" icon={Sun} label={sunConflict} />
        </View>
      )}
    </TypeRow>
  );
}

const styles = StyleSheet.create({
  conflict: { alignItems: 'flex-start', marginTop: spacing.xs },
});
