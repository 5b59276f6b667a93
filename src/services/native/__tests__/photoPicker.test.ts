import { launchImageLibrary } from 'react-native-image-picker';
import { photoPicker } from '../photoPicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const launchPicker = jest.mocked(launchImageLibrary);

it('returns the URI of the picked file', async () => {
  launchPicker.mockResolvedValue({ assets: [{ uri: 'file:///a.heic' }] });
  expect(await photoPicker.pickPhoto()).toBe('file:///a.heic');
});

it('requests the original bytes, which keep their EXIF data', async () => {
  launchPicker.mockResolvedValue({ didCancel: true });
  await photoPicker.pickPhoto();
  expect(launchPicker).toHaveBeenLastCalledWith(
    expect.objectContaining({ quality: 1, assetRepresentationMode: 'current' })
  );
});

it('returns null when cancelled', async () => {
  launchPicker.mockResolvedValue({ didCancel: true });
  expect(await photoPicker.pickPhoto()).toBeNull();
});

it('rejects when the picker resolves with an error code', async () => {
  launchPicker.mockResolvedValue({ errorCode: 'others', errorMessage: 'Unsupported file type' });
  await expect(photoPicker.pickPhoto()).rejects.toThrow('Unsupported file type');
});
