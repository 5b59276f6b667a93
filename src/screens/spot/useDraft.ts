import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useIdentification } from '@/screens/identify/useIdentification';
import type { Place } from '@/services/photos/place';
import type { SourcePhoto } from '@/services/photos/sourcePhoto';
import type { CroppedPhoto } from './crop/CropStep';
import { useSpottingForm } from './details/spottingForm';

export interface DraftOptions {
  photo: SourcePhoto;
  /** Null while the phone is still finding its position. */
  place: Place | null;
  /** Skips the helper. */
  presetTypeId: string | null;
}

export type Draft = ReturnType<typeof useDraft>;

/** Everything entered for one photo. It outlives the steps, so going back loses nothing. */
export function useDraft({ photo, place, presetTypeId }: DraftOptions) {
  const form = useSpottingForm(photo.takenAt, presetTypeId);
  const takenAt = useWatch({ control: form.control, name: 'takenAt' });
  const identification = useIdentification(
    place?.coordinates ? { ...place.coordinates, takenAt } : null
  );
  const [croppedPhoto, setCroppedPhoto] = useState<CroppedPhoto | null>(null);
  const [isCropping, setIsCropping] = useState(true);
  const [isHelperSkipped, setIsHelperSkipped] = useState(presetTypeId !== null);

  function selectType(typeId: string): void {
    form.setValue('typeId', typeId, { shouldValidate: true });
  }

  function startHelper(): void {
    form.setValue('typeId', '');
    setIsHelperSkipped(false);
  }

  return {
    form,
    place,
    isTimeAssumed: photo.isTimeAssumed && takenAt === photo.takenAt,
    identification,
    croppedPhoto,
    isCropping,
    isHelperSkipped,
    /** Null on the last step. */
    question: isHelperSkipped ? null : identification.question,
    startHelper,
    acceptCrop(acceptedPhoto: CroppedPhoto): void {
      setCroppedPhoto(acceptedPhoto);
      setIsCropping(false);
    },
    selectType,
    /** A type chosen from the full list ends the questions. */
    pickType(typeId: string): void {
      selectType(typeId);
      setIsHelperSkipped(isHelperSkipped || identification.question !== null);
    },
    goBack(): void {
      if (isHelperSkipped && presetTypeId === null) {
        startHelper();
      } else if (!isHelperSkipped && identification.canGoBack) {
        startHelper();
        identification.goBack();
      } else {
        setIsCropping(true);
      }
    },
  };
}
