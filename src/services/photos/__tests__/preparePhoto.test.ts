import * as fc from 'fast-check';
import { clampCrop, createCrop, getCropRegion } from '@/services/photos/cropGeometry';
import { MAX_IMAGE_BYTES, normalizePhoto, preparePhoto } from '@/services/photos/preparePhoto';
import type { Size } from '@/types/media';
import { createFakeServices } from 'dev/testing';

async function loadSource(size: Size) {
  const { imageProcessor, fileStorage } = createFakeServices();
  const originalUri = fileStorage.writeCacheFile(size);
  const source = await normalizePhoto(imageProcessor, originalUri);
  return { imageProcessor, source, wholeRegion: getCropRegion(source, createCrop(source)) };
}

describe('preparePhoto', () => {
  it('limits a 9344 × 1613 panorama to 4096 px, with a 400 px thumbnail', async () => {
    const { imageProcessor, source, wholeRegion } = await loadSource({ width: 9344, height: 1613 });

    expect(await preparePhoto(imageProcessor, source, wholeRegion)).toMatchObject({
      image: { width: 4096, height: 707 },
      thumb: { width: 400, height: 69 },
    });
  });

  it('crops the upright copy and makes the thumbnail from the crop', async () => {
    const { imageProcessor, source } = await loadSource({ width: 4000, height: 3000 });
    const cropImage = jest.spyOn(imageProcessor, 'cropImage');
    const region = { x: 500, y: 0, width: 1500, height: 3000 };

    const { thumb } = await preparePhoto(imageProcessor, source, region);

    expect(cropImage).toHaveBeenCalledWith(source.uri, region);
    expect(thumb).toMatchObject({ width: 200, height: 400 });
  });

  it('encodes at quality 0.8, and lower only while the image exceeds MAX_IMAGE_BYTES', async () => {
    const { imageProcessor, source, wholeRegion } = await loadSource({ width: 4000, height: 3000 });
    const encodeJpeg = jest
      .spyOn(imageProcessor, 'encodeJpeg')
      .mockResolvedValueOnce({ ...source, byteCount: MAX_IMAGE_BYTES + 1 });

    await preparePhoto(imageProcessor, source, wholeRegion);

    expect(encodeJpeg.mock.calls.map(([, options]) => options)).toEqual([
      { maxEdgePx: 4096, quality: 0.8 },
      { maxEdgePx: 4096, quality: 0.65 },
      { maxEdgePx: 400, quality: 0.8 },
    ]);
  });
});

describe('getCropRegion', () => {
  const sizeArbitrary = fc.record({
    width: fc.integer({ min: 1, max: 4096 }),
    height: fc.integer({ min: 1, max: 4096 }),
  });

  it('selects the whole image until the user changes the crop', () => {
    const property = fc.property(sizeArbitrary, image => {
      expect(getCropRegion(image, createCrop(image))).toEqual({ x: 0, y: 0, ...image });
    });

    fc.assert(property, { seed: 58 });
  });

  it('stays inside the image after any gesture', () => {
    const cropArbitrary = fc.record({
      aspectRatio: fc.constantFrom(1, 16 / 9, 0.75),
      zoom: fc.double({ min: 0.01, max: 50, noNaN: true }),
      centerX: fc.integer({ min: -9000, max: 9000 }),
      centerY: fc.integer({ min: -9000, max: 9000 }),
    });
    const property = fc.property(sizeArbitrary, cropArbitrary, (image, crop) => {
      const { x, y, width, height } = getCropRegion(image, clampCrop(image, crop));

      expect(Math.min(x, y, width - 1, height - 1)).toBeGreaterThanOrEqual(0);
      expect(x + width).toBeLessThanOrEqual(image.width);
      expect(y + height).toBeLessThanOrEqual(image.height);
    });

    fc.assert(property, { seed: 58 });
  });
});
