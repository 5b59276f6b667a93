import { getIllustration } from '@/assets/illustrations';
import type { PhotoSource } from '@/components/Photo';
import type { FormationType } from '@/services/api/types';
import { getCountryName } from '@/utils/countries';

export interface GalleryPhoto {
  id: string;
  credit: string;
  source: PhotoSource;
  /** The original, which is requested only when the photo is enlarged. */
  fullSource: PhotoSource;
  previewUrl?: string;
}

/** Reference photos come before the illustration, unless there is no signal to load them. */
export function getGalleryPhotos(
  type: FormationType,
  isOnline: boolean
): [GalleryPhoto, ...GalleryPhoto[]] {
  const photos = type.referencePhotos.map(photo => ({
    id: photo.id,
    credit: `${photo.contributorName}, ${getCountryName(photo.country)}`,
    source: { url: photo.displayUrl },
    fullSource: { url: photo.imageUrl },
    previewUrl: photo.thumbUrl,
  }));
  const source = { asset: getIllustration(type.id).image };
  const illustration = { id: type.id, credit: 'Illustration', source, fullSource: source };
  const [firstPhoto, ...otherPhotos] = photos;
  return isOnline && firstPhoto
    ? [firstPhoto, ...otherPhotos, illustration]
    : [illustration, ...photos];
}
