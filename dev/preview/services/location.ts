import type { LocationService } from '@/services/types';
import { useDeviceStore } from '../device/deviceStore';
import { createPermissionService } from './permissions';

export const location: LocationService = {
  ...createPermissionService('locationPermission'),
  async getCoordinates() {
    const { coordinates, locationPermission } = useDeviceStore.getState();
    if (locationPermission !== 'granted') {
      throw new Error(`locationPermission is '${locationPermission}', expected 'granted'`);
    }
    if (!coordinates) {
      throw new Error('the device has no position fix');
    }
    return coordinates;
  },
};
