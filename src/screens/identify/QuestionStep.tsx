import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TypeImage } from '@/components/guide/TypeImage';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme';
import type { IdentificationProps } from './useIdentification';

interface QuestionStepProps extends IdentificationProps {
  /** Called for "I know what it is". */
  onSkipQuestions(): void;
}

/** The current question with its pictured options. Renders nothing once the questions are over. */
export function QuestionStep({ identification, onSkipQuestions }: QuestionStepProps) {
  const { question, selectOption } = identification;
  const isLargeText = useIsLargeText();
  useAnnouncement(question?.prompt);
  if (!question) {
    return null;
  }
  return (
    <View style={styles.step}>
      <View style={styles.titles}>
        <Text role="heading" aria-live="polite" variant="heading">
          {question.prompt}
        </Text>
        {question.hint && <Text color="textSecondary">{question.hint}</Text>}
      </View>
      <View style={styles.options}>
        {question.options.map(option => (
          <View key={option.label} style={[styles.cell, isLargeText && styles.fullWidth]}>
            <Card
              isFlush
              label={`${option.label}. ${option.description}`}
              onPress={() => selectOption(option)}
              style={styles.card}>
              <TypeImage typeId={option.imageTypeId} size="thumb" style={styles.image} />
              <View style={styles.texts}>
                <Text variant="bodyStrong">{option.label}</Text>
                <Text variant="caption" color="textSecondary">
                  {option.description}
                </Text>
              </View>
            </Card>
          </View>
        ))}
      </View>
      <View style={styles.links}>
        <Button label="Not sure" variant="link" onPress={() => selectOption(null)} />
        <Button label="I know what it is" variant="link" onPress={onSkipQuestions} />
      </View>
    </View>
  );
}

const CELL_PADDING = spacing.md / 2;

const styles = StyleSheet.create({
  step: { gap: spacing.md },
  titles: { gap: spacing.xs },
  options: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '50%', padding: CELL_PADDING },
  fullWidth: { width: '100%' },
  card: { flexGrow: 1 },
  image: { aspectRatio: 5 / 3 },
  texts: { paddingHorizontal: spacing.md, paddingVertical: 10 },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.lg,
  },
});
