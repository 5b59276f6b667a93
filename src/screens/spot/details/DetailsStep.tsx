import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CountryPicker } from '@/components/CountryPicker';
import { FieldError } from '@/components/FieldError';
import { BottomBar } from '@/components/Screen';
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
  onBrowseTypes(): void;
  onSaved(): void;
}

export function DetailsStep({ draft, photo, onBrowseTypes, onSaved }: DetailsStepProps) {
  const { form, place } = draft;
  const { control } = form;
  const { errors, isSubmitting } = useFormState({ control });
  const saving = useSaveSpottingMutation(photo, onSaved);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isNoteFocused = useRef(false);

  const country = useWatch({ control, name: 'chosenCountry' }) ?? place?.country ?? null;
  const needsCountry = country === null && place !== null;
  const [isCountryPickerOpen, setIsCountryPickerOpen] = useState(false);
  useEffect(() => {
    // A location that fails late must not interrupt typing; saving opens the picker then.
    if (needsCountry && !isNoteFocused.current) {
      setIsCountryPickerOpen(true);
    }
  }, [needsCountry]);

  const submitForm = form.handleSubmit(
    values =>
      country
        ? saving.mutate(toSpottingInput(values, country, place))
        : setIsCountryPickerOpen(true),
    ({ note }) => note && scrollRef.current?.scrollToEnd()
  );

  /** The note is the last field, and the keyboard shrinks the scroll view when it opens. */
  function revealNote(): void {
    if (isNoteFocused.current) {
      scrollRef.current?.scrollToEnd();
    }
  }

  return (
    <StepLayout
      draft={draft}
      photo={photo}
      scrollProps={{ ref: scrollRef, onLayout: revealNote, onContentSizeChange: revealNote }}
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
      <NoteField
        form={form}
        onFocusChange={isFocused => {
          isNoteFocused.current = isFocused;
        }}
      />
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
