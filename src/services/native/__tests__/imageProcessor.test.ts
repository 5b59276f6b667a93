import ImageResizer from '@bam.tech/react-native-image-resizer';
import ImageEditor from '@react-native-community/image-editor';
import { imageProcessor } from '../imageProcessor';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async () => ({ uri: 'file:///b.jpg', width: 4, height: 3, size: 9 })),
}));
jest.mock('@react-native-community/image-editor', () => ({
  cropImage: jest.fn(async () => ({ uri: 'file:///c.jpg' })),
}));

const JPEG_OPTIONS = { maxEdgePx: 400, quality: 0.8 };

it('requests a percentage quality, no metadata and no upscaling', async () => {
  await imageProcessor.encodeJpeg('file:///a.heic', JPEG_OPTIONS);
  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    ...['file:///a.heic', 400, 400, 'JPEG', 80, 0, null, false],
    { mode: 'contain', onlyScaleDown: true }
  );
});

it('returns the dimensions and byte count of the encoded file', async () => {
  const file = await imageProcessor.encodeJpeg('file:///a.heic', JPEG_OPTIONS);
  expect(file).toEqual({ uri: 'file:///b.jpg', width: 4, height: 3, byteCount: 9 });
});

it('keeps a fractional crop region inside the image', async () => {
  await imageProcessor.cropImage('file:///a.jpg', { x: 0.5, y: 1.5, width: 99.5, height: 48.5 });
  expect(ImageEditor.cropImage).toHaveBeenCalledWith(
    'file:///a.jpg',
    expect.objectContaining({ offset: { x: 0, y: 1 }, size: { width: 99, height: 48 } })
  );
});
