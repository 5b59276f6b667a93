import type { Spotting, SpottingDetail, SpottingInput } from '@/services/api/types';
import { COORDINATE_DECIMAL_COUNT } from '@/services/photos/place';
import type { UploadErrorCode } from '@/services/uploads/queueItem';
import { getCountryName } from '@/utils/countries';
import { formatCount } from '@/utils/text';

const UNREADABLE_PHOTO_TEXT = "Skyfolio couldn't read the photo.";

const FAILURE_TEXTS_BY_CODE: Partial<Record<UploadErrorCode, string>> = {
  timeout: 'The connection stalled.',
  unreachable: "Skyfolio couldn't be reached.",
  taken_at_in_future: "Its time is in the future. Check your phone's clock.",
  unknown_type: 'That type is no longer in the guide. Choose another.',
  payload_too_large: 'The photo is too large.',
  image_dimensions_exceeded: 'The photo is too large.',
  file_unreadable: UNREADABLE_PHOTO_TEXT,
  invalid_image: UNREADABLE_PHOTO_TEXT,
  unsupported_image_format: UNREADABLE_PHOTO_TEXT,
};

export function getFailureText(code: UploadErrorCode | null): string {
  return (code && FAILURE_TEXTS_BY_CODE[code]) ?? 'Something went wrong at our end.';
}

function formatCoordinate(degrees: number): string {
  return degrees.toFixed(COORDINATE_DECIMAL_COUNT).replace('-', '−');
}

/** "Ireland (53.271, −9.057)" */
export function formatPlace({ country, lat, lon }: SpottingInput): string {
  const name = getCountryName(country);
  return typeof lat === 'number' && typeof lon === 'number'
    ? `${name} (${formatCoordinate(lat)},\u00a0${formatCoordinate(lon)})`
    : name;
}

/** Null while the type can still be changed. */
export function getTypeLockReason({ state, agreeCount, disagreeCount }: Spotting): string | null {
  if (state !== 'awaiting_votes') {
    return 'The type is locked because the vote is over.';
  }
  return agreeCount + disagreeCount > 0 ? 'The type is locked because voting has started.' : null;
}

/** "1 confirmed + 2 for your first Cumulonimbus" */
export function formatAwards({ awards }: SpottingDetail, typeName: string): string {
  return awards
    .map(({ reason, amount }) =>
      reason === 'first_of_type' ? `${amount} for your first ${typeName}` : `${amount} confirmed`
    )
    .join(' + ');
}

/** What else goes when the spotting is deleted. Empty when nothing does. */
export function describeDeletionEffects(detail: SpottingDetail, typeName: string): string {
  const { starsAwarded, hasOtherConfirmedOfType, isReferencePhoto } = detail;
  const bonus = detail.awards.find(award => award.reason === 'first_of_type')?.amount ?? 0;
  const sentences: string[] = [];
  if (bonus > 0 && hasOtherConfirmedOfType) {
    sentences.push(
      `You'll lose ${formatCount(starsAwarded - bonus, 'star')}.`,
      `The ${bonus}-star bonus moves to your next ${typeName}.`
    );
  } else if (starsAwarded > 0) {
    sentences.push(
      `You'll lose ${formatCount(starsAwarded, 'star')} (${formatAwards(detail, typeName)}).`
    );
  }
  if (detail.state === 'confirmed' && !hasOtherConfirmedOfType) {
    sentences.push(`${typeName} will no longer count as collected.`);
  }
  if (isReferencePhoto) {
    sentences.push('It will also be taken out of the guide.');
  }
  return sentences.join(' ');
}
