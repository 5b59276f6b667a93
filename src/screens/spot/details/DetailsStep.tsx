import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useRef, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CountryPicker } from '@/components/CountryPicker';
import { FieldError } from '@/components/FieldError';
import { BottomBar } from '@/components/Screen';
import { useRevealLastField } from '@/hooks/useRevealLastField';
import type { PreparedPhoto } from '@/services/photos/preparePhoto';
import { StepLayout } from '../StepLayout';
import type { Draft } from '../useDraft';
import { NoteField } from './NoteField';
import { PlaceAndTimeFields } from './PlaceAndTimeFields';
import { toSpottingInput } from './spottingForm';
import { TypeField } from './TypeField';
import { useSaveSpottingMutation } from './useSaveSpottingMutation';

const SAVE_ERROR_MESSAGE =
  "Couldn't save your spotting. Your phone may be out of space: free some up and try again.";

interface DetailsStepProps {
  draft: Draft;
  photo: PreparedPhoto;
  /** False while another modal is open or closing, when iOS would drop the country picker. */
  canPresentModal: boolean;
  onBrowseTypes(): void;
  onSaved(): void;
}

export function DetailsStep(props: DetailsStepProps) {
  const { draft, photo, canPresentModal, onBrowseTypes, onSaved } = props;
  const { form, place } = draft;
  const { control } = form;
  const { errors, isSubmitting } = useFormState({ control });
  const saving = useSaveSpottingMutation(photo, onSaved);
  const { scrollProps, fieldProps } = useRevealLastField();
  const hasTouchedForm = useRef(false);

  const country = useWatch({ control, name: 'chosenCountry' }) ?? place?.country ?? null;
  const needsCountry = country === null && place !== null;
  const [isCountryPickerOpen, setIsCountryPickerOpen] = useState(false);
  useEffect(() => {
    // A location that fails late must not interrupt the user; saving opens the picker then.
    if (needsCountry && canPresentModal && !hasTouchedForm.current) {
      setIsCountryPickerOpen(true);
    }
  }, [canPresentModal, needsCountry]);

  const submitForm = form.handleSubmit(
    values =>
      country
        ? saving.mutate(toSpottingInput(values, country, place))
        : setIsCountryPickerOpen(true),
    ({ note }) => note && scrollProps.ref.current?.scrollToEnd()
  );

  function handleTouchStart(): void {
    hasTouchedForm.current = true;
  }

  return (
    <StepLayout
      draft={draft}
      photo={photo}
      scrollProps={{ ...scrollProps, onTouchStart: handleTouchStart }}
      footer={
        <BottomBar>
          <FieldError message={errors.typeId?.message ?? errors.takenAt?.message} />
          {saving.isError && (
            <Banner isAlert tone="danger" icon={TriangleAlert} message={SAVE_ERROR_MESSAGE} />
          )}
          <Button
            label="Save spotting"
            isLoading={isSubmitting || saving.isPending || saving.isSuccess}
            onPress={submitForm}
          />
        </BottomBar>
      }>
      <TypeField draft={draft} onBrowseTypes={onBrowseTypes} />
      <PlaceAndTimeFields
        form={form}
        country={country}
        isTimeAssumed={draft.isTimeAssumed}
        isLocating={place === null}
        onChooseCountry={() => setIsCountryPickerOpen(true)}
      />
      <NoteField form={form} {...fieldProps} />
      <CountryPicker
        isOpen={isCountryPickerOpen}
        title="Where was this?"
        selectedCode={country}
        onSelect={code => form.setValue('chosenCountry', code)}
        onClose={() => setIsCountryPickerOpen(false)}
      />
    </StepLayout>
  );
}
