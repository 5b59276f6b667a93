import Geolocation from '@react-native-community/geolocation';
import { requestMultiple } from 'react-native-permissions';
import { createLocationService } from '../location';

jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
  setRNConfiguration: jest.fn(),
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const getCurrentPosition = jest.mocked(Geolocation.getCurrentPosition);

function stubFixes(availableFixes: { highAccuracy: boolean; lowAccuracy: boolean }) {
  getCurrentPosition.mockReset().mockImplementation((onSuccess, onError, options) => {
    if (options?.enableHighAccuracy ? availableFixes.highAccuracy : availableFixes.lowAccuracy) {
      onSuccess({ coords: { latitude: 51.5, longitude: -0.1 } } as never);
    } else {
      onError?.({ code: 3, message: 'timed out' } as never);
    }
  });
}

it.each([
  ['blocked', 'granted', 'granted'],
  ['denied', 'denied', 'requestable'],
  ['blocked', 'blocked', 'blocked'],
  ['unavailable', 'unavailable', 'blocked'],
])('maps fine=%s and coarse=%s to %s', async (fine, coarse, expectedStatus) => {
  jest.mocked(requestMultiple).mockResolvedValue({ fine, coarse } as never);
  expect(await createLocationService().requestPermission()).toBe(expectedStatus);
});

it('returns the high-accuracy fix', async () => {
  stubFixes({ highAccuracy: true, lowAccuracy: false });
  expect(await createLocationService().getCoordinates(1000)).toEqual({ lat: 51.5, lon: -0.1 });
});

it('falls back to a low-accuracy fix within the same timeout', async () => {
  stubFixes({ highAccuracy: false, lowAccuracy: true });
  await createLocationService().getCoordinates(1000);
  expect(getCurrentPosition.mock.calls.map(call => call[2]?.timeout)).toEqual([700, 300]);
});

it('rejects with an Error when there is no fix', async () => {
  stubFixes({ highAccuracy: false, lowAccuracy: false });
  await expect(createLocationService().getCoordinates(1000)).rejects.toThrow('error 3: timed out');
});
