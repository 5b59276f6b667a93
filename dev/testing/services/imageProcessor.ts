import type { ImageProcessor } from '@/services/types';
import type { FakeFileStorage } from './fileStorage';

/** Computes the dimensions of each result. Results have no pixels and no metadata. */
export function createFakeImageProcessor(fileStorage: FakeFileStorage): ImageProcessor {
  return {
    async encodeJpeg(sourceUri, { maxEdgePx }) {
      const source = fileStorage.readFile(sourceUri);
      const scale = Math.min(1, maxEdgePx / Math.max(source.width, source.height));
      const size = {
        width: Math.round(source.width * scale),
        height: Math.round(source.height * scale),
      };
      const uri = fileStorage.writeCacheFile(size);
      return { ...size, uri, byteCount: fileStorage.readFile(uri).bytes.length };
    },
    async cropImage(sourceUri, region) {
      const source = fileStorage.readFile(sourceUri);
      const { x, y, width, height } = region;
      if (x < 0 || y < 0 || x + width > source.width || y + height > source.height) {
        throw new Error(
          `region ${JSON.stringify(region)} exceeds ${source.width}x${source.height}`
        );
      }
      return fileStorage.writeCacheFile({ width, height });
    },
  };
}
