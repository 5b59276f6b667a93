import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { TypeImage } from '@/components/guide/TypeImage';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { HelperOption } from '@/services/api/types';
import { spacing } from '@/theme';

const CELL_PADDING = spacing.md / 2;

interface OptionCardsProps {
  options: HelperOption[];
  onSelect(option: HelperOption): void;
}

/** A grid of two columns, or rows when an odd number of options would leave a gap in it. */
export function OptionCards({ options, onSelect }: OptionCardsProps) {
  const isLargeText = useIsLargeText();
  const isGrid = !isLargeText && options.length % 2 === 0;
  const isRow = !isLargeText && !isGrid;
  return (
    <View style={styles.options}>
      {options.map(option => (
        <View key={option.label} style={[styles.cell, isGrid && styles.gridCell]}>
          <Card
            isFlush
            label={`${option.label}. ${option.description}`}
            onPress={() => onSelect(option)}
            style={[styles.card, isRow && styles.rowCard]}>
            <TypeImage
              typeId={option.imageTypeId}
              size={isLargeText ? 'full' : 'thumb'}
              style={isRow ? styles.rowImage : styles.image}
            />
            <View style={[styles.texts, isRow && styles.rowTexts]}>
              <Text variant="bodyStrong">{option.label}</Text>
              <Text variant="caption" color="textSecondary">
                {option.description}
              </Text>
            </View>
          </Card>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '100%', padding: CELL_PADDING },
  gridCell: { width: '50%' },
  card: { flexGrow: 1 },
  rowCard: { flexDirection: 'row' },
  image: { aspectRatio: 8 / 5 },
  rowImage: { width: '38%', minHeight: 92 },
  texts: { paddingHorizontal: spacing.md, paddingVertical: 10 },
  rowTexts: { flex: 1, justifyContent: 'center' },
});
