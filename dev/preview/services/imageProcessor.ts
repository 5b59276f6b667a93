import type { ImageProcessor } from '@/services/types';
import type { JpegFile, Rectangle, Size } from '@/types/media';
import { readBlob } from './blobs';

const CROP_QUALITY = 1;

/** `createImageBitmap` applies the EXIF orientation. */
export async function decodeImage(uri: string): Promise<ImageBitmap> {
  return createImageBitmap(await readBlob(uri));
}

async function drawJpeg(
  image: ImageBitmap,
  region: Rectangle,
  { width, height }: Size,
  quality: number
): Promise<JpegFile> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, region.x, region.y, region.width, region.height, 0, 0, width, height);
  image.close();
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return { uri: URL.createObjectURL(blob), width, height, byteCount: blob.size };
}

export const imageProcessor: ImageProcessor = {
  async encodeJpeg(uri, { maxEdgePx, quality }) {
    const image = await decodeImage(uri);
    const { width, height } = image;
    const scale = Math.min(1, maxEdgePx / Math.max(width, height));
    const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
    return drawJpeg(image, { x: 0, y: 0, width, height }, size, quality);
  },
  async cropImage(uri, region) {
    const image = await decodeImage(uri);
    const { x, y, width, height } = region;
    if (x < 0 || y < 0 || x + width > image.width || y + height > image.height) {
      throw new Error(
        `region ${JSON.stringify(region)} exceeds the ${image.width}x${image.height} px image`
      );
    }
    return (await drawJpeg(image, region, region, CROP_QUALITY)).uri;
  },
};
