import type { ImageProcessor } from '@/services/types';
import type { JpegFile, Rectangle } from '@/types/media';

export const MAX_IMAGE_EDGE_PX = 4096;
export const MAX_IMAGE_BYTES = 8_000_000;
export const THUMBNAIL_EDGE_PX = 400;

const JPEG_QUALITY = 0.8;
const INTERMEDIATE_JPEG_QUALITY = 0.95;

/** Tried in order until the result fits MAX_IMAGE_BYTES. */
const COMPRESSION_STEPS = [
  { maxEdgePx: MAX_IMAGE_EDGE_PX, quality: JPEG_QUALITY },
  { maxEdgePx: MAX_IMAGE_EDGE_PX, quality: 0.65 },
  { maxEdgePx: 3072, quality: 0.65 },
  { maxEdgePx: 2048, quality: 0.65 },
];

export interface PreparedPhoto {
  image: JpegFile;
  thumb: JpegFile;
}

/** Converts any format and orientation to the upright JPEG that the crop step shows and cuts. */
export function normalizePhoto(processor: ImageProcessor, uri: string): Promise<JpegFile> {
  return processor.encodeJpeg(uri, {
    maxEdgePx: MAX_IMAGE_EDGE_PX,
    quality: INTERMEDIATE_JPEG_QUALITY,
  });
}

async function compressImage(processor: ImageProcessor, uri: string): Promise<JpegFile> {
  for (const options of COMPRESSION_STEPS) {
    const image = await processor.encodeJpeg(uri, options);
    if (image.byteCount <= MAX_IMAGE_BYTES) {
      return image;
    }
  }
  throw new Error(`image exceeds MAX_IMAGE_BYTES=${MAX_IMAGE_BYTES} at every compression step`);
}

/** Crops a normalized photo to `region` and encodes the two files that are uploaded. */
export async function preparePhoto(
  processor: ImageProcessor,
  source: JpegFile,
  region: Rectangle
): Promise<PreparedPhoto> {
  const isWholeImage = region.width === source.width && region.height === source.height;
  const croppedUri = isWholeImage ? source.uri : await processor.cropImage(source.uri, region);
  const image = await compressImage(processor, croppedUri);
  const thumb = await processor.encodeJpeg(image.uri, {
    maxEdgePx: THUMBNAIL_EDGE_PX,
    quality: JPEG_QUALITY,
  });
  return { image, thumb };
}
