import { readPhotoMetadata } from '@/services/photos/photoMetadata';
import { resolvePlace } from '@/services/photos/place';
import { formatTakenAt } from '@/utils/takenAt';
import { createExifJpeg } from './exifFactory';

describe('readPhotoMetadata', () => {
  it('keeps the local time and date of a photo taken at 23:30 -05:00', () => {
    const { buffer } = createExifJpeg({ time: '2026:01:31 23:30:00', offset: '-05:00' });

    const { takenAt } = readPhotoMetadata(buffer);

    expect(takenAt).toBe('2026-01-31T23:30:00-05:00');
    expect(formatTakenAt(takenAt!)).toBe('31 January 2026, 23:30');
  });

  it("reads a time with no offset in the phone's time zone", () => {
    const { takenAt } = readPhotoMetadata(createExifJpeg({ time: '2012:06:09 21:23:38' }).buffer);

    expect(new Date(takenAt!)).toEqual(new Date(2012, 5, 9, 21, 23, 38));
  });

  it.each(['0000:00:00 00:00:00', '2026:02:31 10:00:00', '    :  :     :  :  '])(
    'ignores the time "%s"',
    time => {
      expect(readPhotoMetadata(createExifJpeg({ time }).buffer).takenAt).toBeNull();
    }
  );

  it('reads a southern, western position', () => {
    const coordinates = { lat: -33.45, lon: -70.66 };

    expect(readPhotoMetadata(createExifJpeg({ coordinates }).buffer)).toMatchObject({
      coordinates,
    });
  });

  it('ignores the position 0,0', () => {
    const { buffer } = createExifJpeg({ coordinates: { lat: 0, lon: 0 } });

    expect(readPhotoMetadata(buffer).coordinates).toBeNull();
  });

  it('finds nothing in bytes of an unknown format', () => {
    expect(readPhotoMetadata(new ArrayBuffer(64))).toEqual({ takenAt: null, coordinates: null });
  });
});

describe('resolvePlace', () => {
  it('rounds the position to 3 decimals', () => {
    const { coordinates } = resolvePlace({ lat: 53.27066, lon: -9.05679 });

    expect(coordinates).toEqual({ lat: 53.271, lon: -9.057 });
  });

  it.each([
    ['Galway', 53.27, -9.05, 'IE'],
    ['Puerto Rico, a territory with its own code', 18.2, -66.5, 'PR'],
    ['Gran Canaria, a territory with only a reserved code', 28.0, -15.6, 'ES'],
    ['the mid-Atlantic', 40, -40, null],
  ])('finds the country of %s', (_name, lat, lon, expectedCountry) => {
    expect(resolvePlace({ lat, lon }).country).toBe(expectedCountry);
  });
});
