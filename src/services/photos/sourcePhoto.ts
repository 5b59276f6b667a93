import type { AppServices } from '@/services/types';
import type { JpegFile } from '@/types/media';
import { toTakenAt } from '@/utils/takenAt';
import { readPhotoMetadata } from './photoMetadata';
import { resolvePlace, UNKNOWN_PLACE, type Place } from './place';
import { normalizePhoto } from './preparePhoto';

/** An uncropped, upright photo with what is known about when and where it was taken. */
export type SourcePhoto = {
  image: JpegFile;
  takenAt: string;
  /** The photo records no time, so `takenAt` is the time at which it was picked. */
  isTimeAssumed: boolean;
} & ({ origin: 'camera' } | { origin: 'library'; place: Place });

type PhotoServices = Pick<AppServices, 'fileStorage' | 'imageProcessor'>;

export async function loadCameraPhoto(services: PhotoServices, uri: string): Promise<SourcePhoto> {
  const takenAt = toTakenAt(new Date());
  const image = await normalizePhoto(services.imageProcessor, uri);
  return { origin: 'camera', image, takenAt, isTimeAssumed: false };
}

/** Uses the photo's own time and position, and never the phone's current position. */
export async function loadLibraryPhoto(services: PhotoServices, uri: string): Promise<SourcePhoto> {
  const [image, bytes] = await Promise.all([
    normalizePhoto(services.imageProcessor, uri),
    services.fileStorage.readBytes(uri),
  ]);
  const { takenAt, coordinates } = readPhotoMetadata(bytes);
  return {
    origin: 'library',
    image,
    takenAt: takenAt ?? toTakenAt(new Date()),
    isTimeAssumed: takenAt === null,
    place: coordinates ? resolvePlace(coordinates) : UNKNOWN_PLACE,
  };
}
