import { Dirs, FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import type { ShareService } from '@/services/types';
import { deleteIfPresent } from './fileStorage';
import { toFileUri } from './fileUri';

export const share: ShareService = {
  async sharePhoto(uri) {
    // On Android, the library's FileProvider exposes only the cache directory.
    const sharedPath = `${Dirs.CacheDir}/skyfolio-spotting.jpg`;
    await deleteIfPresent(sharedPath);
    await FileSystem.cp(uri, sharedPath);
    await Share.open({ url: toFileUri(sharedPath), type: 'image/jpeg', failOnCancel: false });
  },
};
