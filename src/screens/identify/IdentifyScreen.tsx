import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { TypePickerList } from '@/components/guide/TypePickerList';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import type { RootScreenProps } from '@/navigation/types';
import { MAX_QUESTION_COUNT } from '@/services/identification/questions';
import { MIN_TARGET_SIZE, spacing } from '@/theme';
import { CandidateList } from './CandidateList';
import { IdentificationProgress } from './IdentificationProgress';
import { QuestionStep } from './QuestionStep';
import { useIdentification } from './useIdentification';

/** The helper without a photo. Its candidates open the guide. */
export function IdentifyScreen({ navigation }: RootScreenProps<'Identify'>) {
  const identification = useIdentification(null);
  const { question, questionNumber, canGoBack } = identification;
  const [isBrowsingAll, setIsBrowsingAll] = useState(false);
  useHardwareBack(true, goBack);

  function goBack(): void {
    if (isBrowsingAll) {
      setIsBrowsingAll(false);
    } else if (canGoBack) {
      identification.goBack();
    } else {
      navigation.goBack();
    }
  }

  function openType(typeId: string): void {
    navigation.navigate('GuideDetail', { typeId });
  }

  if (isBrowsingAll) {
    return (
      <Screen>
        <NavigationBar title="All formations" onLeadingPress={goBack} />
        <TypePickerList onSelect={openType} />
      </Screen>
    );
  }
  return (
    <Screen>
      <NavigationBar
        title="Identify"
        onLeadingPress={goBack}
        trailing={
          question ? (
            <Text variant="caption" color="textSecondary" style={styles.count}>
              {questionNumber} of {MAX_QUESTION_COUNT}
            </Text>
          ) : (
            <Button label="Done" variant="link" onPress={navigation.goBack} style={styles.done} />
          )
        }
      />
      <View style={styles.progress}>
        <IdentificationProgress identification={identification} />
      </View>
      {/* The key starts each step at the top. */}
      <ScreenScrollView key={question?.id}>
        {question ? (
          <QuestionStep
            identification={identification}
            onSkipQuestions={() => setIsBrowsingAll(true)}
          />
        ) : (
          <CandidateList
            identification={identification}
            onSelect={openType}
            onBrowseAll={() => setIsBrowsingAll(true)}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: { paddingRight: spacing.md },
  done: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.md },
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
