import { StyleSheet, View } from 'react-native';
import { MAX_QUESTION_COUNT } from '@/services/identification/questions';
import { createStylesHook, radius, spacing } from '@/theme';
import type { IdentificationProps } from './useIdentification';

export function IdentificationProgress({ identification }: IdentificationProps) {
  const styles = useStyles();
  const { questionNumber } = identification;
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Questions"
      aria-valuemin={0}
      aria-valuemax={MAX_QUESTION_COUNT}
      aria-valuenow={questionNumber}
      style={styles.bar}>
      {Array.from({ length: MAX_QUESTION_COUNT }, (_, index) => (
        <View key={index} style={[styles.segment, index < questionNumber && styles.reached]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    bar: { flexDirection: 'row', gap: spacing.xs },
    segment: { flex: 1, height: 4, backgroundColor: colors.border, borderRadius: radius.pill },
    reached: { backgroundColor: colors.accent },
  })
);
