import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface KeyFeatureListProps {
  features: string[];
  /** Smaller text, for a narrow column. */
  isCompact?: boolean;
}

export function KeyFeatureList({ features, isCompact = false }: KeyFeatureListProps) {
  return (
    <View role="list" style={styles.list}>
      {features.map(feature => (
        <View key={feature} role="listitem" style={styles.item}>
          <View style={styles.marker}>
            <Icon icon={CircleCheck} size={isCompact ? 14 : 18} color="accent" />
          </View>
          <Text variant={isCompact ? 'caption' : 'body'} style={styles.text}>
            {feature}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  item: { flexDirection: 'row', gap: spacing.sm },
  marker: { paddingTop: 2 },
  text: { flex: 1 },
});
