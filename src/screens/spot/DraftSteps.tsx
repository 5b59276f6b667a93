import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Platform } from 'react-native';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { TypePicker } from '@/components/guide/TypePicker';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { QuestionStep } from '@/screens/identify/QuestionStep';
import { CropStep } from './crop/CropStep';
import { DetailsStep } from './details/DetailsStep';
import { StepLayout } from './StepLayout';
import { useDiscardGuard } from './useDiscardGuard';
import { useDraft, type DraftOptions } from './useDraft';

interface DraftStepsProps extends DraftOptions {
  onRetake(): void;
  onSaved(): void;
}

/** The steps between a photo and a saved spotting: crop, questions and details. */
export function DraftSteps({ onRetake, onSaved, ...options }: DraftStepsProps) {
  const navigation = useNavigation();
  const draft = useDraft(options);
  const guard = useDiscardGuard();
  const [isTypePickerOpen, setIsTypePickerOpen] = useState(false);
  const [isTypePickerClosing, setIsTypePickerClosing] = useState(false);
  const { croppedPhoto, isCropping, question } = draft;
  useHardwareBack(true, isCropping ? () => guard.askBefore(onRetake) : draft.goBack);

  function closeTypePicker(): void {
    setIsTypePickerOpen(false);
    setIsTypePickerClosing(Platform.OS === 'ios');
  }

  function renderStep() {
    if (isCropping || !croppedPhoto) {
      return (
        <CropStep
          photo={options.photo}
          previousCrop={croppedPhoto?.crop}
          onAccept={draft.acceptCrop}
          onRetake={croppedPhoto ? () => guard.askBefore(onRetake) : onRetake}
          onClose={navigation.goBack}
        />
      );
    }
    if (question) {
      return (
        <StepLayout key={question.id} draft={draft} photo={croppedPhoto}>
          <QuestionStep
            identification={draft.identification}
            onSkipQuestions={() => setIsTypePickerOpen(true)}
          />
        </StepLayout>
      );
    }
    return (
      <DetailsStep
        draft={draft}
        photo={croppedPhoto}
        canPresentModal={!isTypePickerOpen && !isTypePickerClosing}
        onBrowseTypes={() => setIsTypePickerOpen(true)}
        onSaved={() => {
          guard.allowRemoval();
          onSaved();
        }}
      />
    );
  }

  return (
    <>
      {renderStep()}
      <TypePicker
        isOpen={isTypePickerOpen}
        title="What did you see?"
        onSelect={draft.pickType}
        onClose={closeTypePicker}
        onDismiss={() => setIsTypePickerClosing(false)}
      />
      <ConfirmSheet
        isDestructive
        isOpen={guard.isAsking}
        title="Discard this spotting?"
        message="It hasn't been saved to your collection."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={guard.confirmDiscard}
        onClose={guard.cancelDiscard}
      />
    </>
  );
}
