import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { load as loadTags, type ExpandedTags } from 'exifreader';
import type { Coordinates } from '@/types/media';
import { toTakenAt } from '@/utils/takenAt';

const EXIF_TIME_PATTERN = /^(\d{4}):(\d{2}):(\d{2}) (\d{2}:\d{2}:\d{2})/;
const UTC_OFFSET_PATTERN = /^[+-](0\d|1[0-4]):[0-5]\d$/;

export interface PhotoMetadata {
  takenAt: string | null;
  coordinates: Coordinates | null;
}

/** A time with no offset takes the offset that the phone's time zone had on that date. */
function readTakenAt({ exif }: ExpandedTags): string | null {
  const match = EXIF_TIME_PATTERN.exec(exif?.DateTimeOriginal?.description ?? '');
  const localTime = match ? `${match[1]}-${match[2]}-${match[3]}T${match[4]}` : '';
  if (!isValid(parseISO(localTime))) {
    return null;
  }
  const offset = exif?.OffsetTimeOriginal?.description ?? '';
  return UTC_OFFSET_PATTERN.test(offset) ? localTime + offset : toTakenAt(parseISO(localTime));
}

/** Cameras without a fix write 0,0, and Android's picker blanks the position in the same way. */
function readCoordinates({ gps }: ExpandedTags): Coordinates | null {
  const lat = gps?.Latitude ?? NaN;
  const lon = gps?.Longitude ?? NaN;
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  return isInRange && (lat !== 0 || lon !== 0) ? { lat, lon } : null;
}

/** Missing or damaged metadata gives null fields, which the user fills in. */
export function readPhotoMetadata(bytes: ArrayBuffer): PhotoMetadata {
  try {
    const tags = loadTags(bytes, { expanded: true, includeTags: { exif: true, gps: true } });
    return { takenAt: readTakenAt(tags), coordinates: readCoordinates(tags) };
  } catch {
    return { takenAt: null, coordinates: null };
  }
}
