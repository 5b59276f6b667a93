// The borders are 700 kB. Metro's inline requires evaluate them at the first lookup.
import { iso1A2Code } from '@rapideditor/country-coder';
import { requestPermissionIfNeeded } from '@/services/permissions';
import type { LocationService } from '@/services/types';
import type { Coordinates } from '@/types/media';
import { isCountryCode } from '@/utils/countries';

const LOCATION_TIMEOUT_MS = 15_000;
export const COORDINATE_DECIMAL_COUNT = 3;

export interface Place {
  coordinates: Coordinates | null;
  /** Null when the user has to choose one. */
  country: string | null;
}

export const UNKNOWN_PLACE: Place = { coordinates: null, country: null };

function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT));
}

/** Rounds the position and looks up its country on the device. At sea there is no country. */
export function resolvePlace({ lat, lon }: Coordinates): Place {
  // Some territories, such as the Canary Islands, have only a reserved code.
  const codes = [iso1A2Code([lon, lat], { level: 'territory' }), iso1A2Code([lon, lat])];
  return {
    coordinates: { lat: roundCoordinate(lat), lon: roundCoordinate(lon) },
    country: codes.find(code => code !== null && isCountryCode(code)) ?? null,
  };
}

/** Gives UNKNOWN_PLACE when location is denied, switched off or has no fix in time. */
export async function findCurrentPlace(location: LocationService): Promise<Place> {
  try {
    if ((await requestPermissionIfNeeded(location)) !== 'granted') {
      return UNKNOWN_PLACE;
    }
    return resolvePlace(await location.getCoordinates(LOCATION_TIMEOUT_MS));
  } catch {
    return UNKNOWN_PLACE;
  }
}
