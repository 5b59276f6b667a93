import ImageResizer from '@bam.tech/react-native-image-resizer';
import ImageEditor from '@react-native-community/image-editor';
import type { ImageProcessor } from '@/services/types';

const ROTATION_DEGREES = 0;
const DEFAULT_OUTPUT_DIRECTORY = null;
const KEEP_METADATA = false;

export const imageProcessor: ImageProcessor = {
  async encodeJpeg(uri, { maxEdgePx, quality }) {
    const image = await ImageResizer.createResizedImage(
      uri,
      maxEdgePx,
      maxEdgePx,
      'JPEG',
      Math.round(quality * 100),
      ROTATION_DEGREES,
      DEFAULT_OUTPUT_DIRECTORY,
      KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true }
    );
    return { uri: image.uri, width: image.width, height: image.height, byteCount: image.size };
  },

  async cropImage(uri, region) {
    // Rounding down keeps a fractional region inside the image.
    const image = await ImageEditor.cropImage(uri, {
      offset: { x: Math.floor(region.x), y: Math.floor(region.y) },
      size: { width: Math.floor(region.width), height: Math.floor(region.height) },
      format: 'jpeg',
      quality: 1,
    });
    return image.uri;
  },
};
