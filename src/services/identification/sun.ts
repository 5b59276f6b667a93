import { getPosition } from 'suncalc';
import type { FormationType } from '@/services/api/types';
import type { Coordinates } from '@/types/media';

/** The limits are rounded, and a camera's clock can be a few minutes out. */
const ELEVATION_TOLERANCE_DEGREES = 1;

/** When and where a photo was taken. `takenAt` is ISO 8601 with a UTC offset. */
export interface Observation extends Coordinates {
  takenAt: string;
}

export function getSunElevationDegrees({ takenAt, lat, lon }: Observation): number {
  return getPosition(new Date(takenAt), lat, lon).altitude;
}

function formatElevation(degrees: number): string {
  return degrees < 0 ? `${-degrees}° below the horizon` : `${degrees}°`;
}

/** Explains to the user why a sun at `elevationDegrees` rules `type` out; null if it does not. */
export function getSunConflict(
  type: FormationType,
  elevationDegrees: number | null
): string | null {
  if (elevationDegrees === null) {
    return null;
  }
  const { minSunElevationDegrees: minimum, maxSunElevationDegrees: maximum } = type;
  if (minimum !== null && elevationDegrees < minimum - ELEVATION_TOLERANCE_DEGREES) {
    const qualifier = minimum < 0 ? 'no more than ' : '';
    return `The sun was too low for this: it needs ${qualifier}${formatElevation(minimum)}`;
  }
  if (maximum !== null && elevationDegrees > maximum + ELEVATION_TOLERANCE_DEGREES) {
    const qualifier = maximum < 0 ? 'at least' : 'less than';
    return `The sun was too high for this: it needs ${qualifier} ${formatElevation(maximum)}`;
  }
  return null;
}
