import type { LocationService } from '@/services/types';
import type { Coordinates } from '@/types/media';
import { FakePermission } from './permissions';

export class FakeLocation extends FakePermission implements LocationService {
  /** In Keswick, United Kingdom. Null stands for location switched off, or no fix. */
  coordinates: Coordinates | null = { lat: 54.60132, lon: -3.13471 };

  getCoordinates = async (timeoutMs: number): Promise<Coordinates> => {
    this.assertGranted();
    if (!this.coordinates) {
      throw new Error(`no position within timeoutMs=${timeoutMs}`);
    }
    return this.coordinates;
  };
}
