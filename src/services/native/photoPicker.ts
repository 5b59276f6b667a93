import { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoPicker } from '@/services/types';

export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    // Any other `quality` or `assetRepresentationMode` re-encodes the file, which drops its EXIF
    // time and position. `includeExtra` is off because it needs photo library permission.
    const { assets, didCancel, errorCode, errorMessage } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: 1,
      quality: 1,
      assetRepresentationMode: 'current',
    });
    if (didCancel) {
      return null;
    }
    const uri = assets?.[0]?.uri;
    if (!uri) {
      throw new Error(`image picker returned no file: errorCode=${errorCode}, ${errorMessage}`);
    }
    return uri;
  },
};
