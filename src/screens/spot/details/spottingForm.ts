import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod/mini';
import { MAX_NOTE_LENGTH } from '@/config/constants';
import type { SpottingInput } from '@/services/api/types';
import type { Place } from '@/services/photos/place';
import { countCodePoints } from '@/utils/text';

const MIN_TAKEN_AT_MS = Date.UTC(1900, 0, 1);
/** The backend's limit. It also covers a photo whose UTC offset had to be assumed. */
const MAX_CLOCK_SKEW_MS = 24 * 60 * 60 * 1000;

const spottingFormSchema = z.object({
  typeId: z.string().check(z.minLength(1, 'Choose the one that matches best.')),
  takenAt: z.string().check(
    z.refine(
      takenAt => Date.parse(takenAt) <= Date.now() + MAX_CLOCK_SKEW_MS,
      'That date is in the future. When did you take the photo?'
    ),
    z.refine(
      takenAt => Date.parse(takenAt) >= MIN_TAKEN_AT_MS,
      'That date is too long ago. When did you take the photo?'
    )
  ),
  /** Null while the user has not overridden the detected country. */
  chosenCountry: z.nullable(z.string()),
  note: z
    .string()
    .check(
      z.refine(
        note => countCodePoints(note) <= MAX_NOTE_LENGTH,
        `Keep your note to ${MAX_NOTE_LENGTH} characters.`
      )
    ),
});

export type SpottingFormValues = z.infer<typeof spottingFormSchema>;
export type SpottingForm = UseFormReturn<SpottingFormValues>;

export function useSpottingForm(takenAt: string, typeId: string | null): SpottingForm {
  return useForm({
    mode: 'onChange',
    resolver: zodResolver(spottingFormSchema),
    defaultValues: { typeId: typeId ?? '', takenAt, chosenCountry: null, note: '' },
  });
}

/** Drops the coordinates when the user has said that they lie in another country. */
export function toSpottingInput(
  { typeId, takenAt, note }: SpottingFormValues,
  country: string,
  place: Place | null
): SpottingInput {
  const isContradicted = Boolean(place?.country) && place?.country !== country;
  const coordinates = isContradicted ? null : place?.coordinates;
  return { typeId, takenAt, country, ...coordinates, note: note.trim() || undefined };
}
