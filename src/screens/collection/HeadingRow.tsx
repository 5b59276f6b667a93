import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { spacing, type TextVariant } from '@/theme';

interface HeadingRowProps {
  title: string;
  /** Shown at the end of the row, or below the title when the two do not fit. */
  detail: string;
  variant?: TextVariant;
}

export function HeadingRow({ title, detail, variant = 'section' }: HeadingRowProps) {
  return (
    <View style={styles.row}>
      <Text role="heading" variant={variant}>
        {title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
