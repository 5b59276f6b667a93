import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { checkMultiple, PERMISSIONS, requestMultiple } from 'react-native-permissions';
import type { Permission } from 'react-native-permissions';
import type { LocationService } from '@/services/types';
import type { Coordinates } from '@/types/media';
import { toPermissionStatus } from './permissionStatus';

const MAX_FIX_AGE_MS = 2 * 60 * 1000;
const HIGH_ACCURACY_TIMEOUT_FRACTION = 0.7;

function getLocationPermissions(): Permission[] {
  // Android requires both in one request, and lets the user grant only the coarse one.
  return Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION];
}

function requestFix(enableHighAccuracy: boolean, timeoutMs: number): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      ({ code, message }) => reject(new Error(`geolocation error ${code}: ${message}`)),
      { enableHighAccuracy, timeout: timeoutMs, maximumAge: MAX_FIX_AGE_MS }
    );
  });
}

export function createLocationService(): LocationService {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });

  return {
    async getPermission() {
      return toPermissionStatus(Object.values(await checkMultiple(getLocationPermissions())));
    },

    async requestPermission() {
      return toPermissionStatus(Object.values(await requestMultiple(getLocationPermissions())));
    },

    /** Tries GPS, which needs no signal, then the network, which works indoors and when coarse. */
    async getCoordinates(timeoutMs) {
      const highAccuracyTimeoutMs = Math.round(timeoutMs * HIGH_ACCURACY_TIMEOUT_FRACTION);
      try {
        return await requestFix(true, highAccuracyTimeoutMs);
      } catch {
        return requestFix(false, timeoutMs - highAccuracyTimeoutMs);
      }
    },
  };
}
