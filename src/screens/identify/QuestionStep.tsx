import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/theme';
import { OptionCards } from './OptionCards';
import type { IdentificationProps } from './useIdentification';

interface QuestionStepProps extends IdentificationProps {
  /** Called for "I know what it is". */
  onSkipQuestions(): void;
}

/** The current question with its pictured options. Renders nothing once the questions are over. */
export function QuestionStep({ identification, onSkipQuestions }: QuestionStepProps) {
  const { question, selectOption } = identification;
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
      <OptionCards options={question.options} onSelect={selectOption} />
      <View style={styles.links}>
        <Button label="Not sure" variant="link" onPress={() => selectOption(null)} />
        <Button label="I know what it is" variant="link" onPress={onSkipQuestions} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: spacing.md },
  titles: { gap: spacing.xs },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.lg,
  },
});
