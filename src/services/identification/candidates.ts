import type { FormationType, Guide } from '@/services/api/types';
import { getMatchingTypeIds, type HelperAnswer } from './questions';
import { getSunConflict } from './sun';

/** Definite answers never leave more than this; after "Not sure" the rest are behind "More". */
export const BEST_CANDIDATE_COUNT = 5;

/**
 * Every type that fits `answers`, likeliest first. Those that the sun rules out come last but are
 * never dropped, because the moon makes the same effects.
 */
export function getCandidateTypes(
  guide: Guide,
  answers: HelperAnswer[],
  sunElevationDegrees: number | null
): FormationType[] {
  const types = getMatchingTypeIds(guide, answers).flatMap(typeId =>
    guide.types.filter(type => type.id === typeId)
  );
  return [
    ...types.filter(type => !getSunConflict(type, sunElevationDegrees)),
    ...types.filter(type => getSunConflict(type, sunElevationDegrees)),
  ];
}
