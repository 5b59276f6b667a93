import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStorage } from '@/services/types';

const service = 'org.skyfolio.app.session';
const INSTALLATION_MARKER_KEY = 'hasStoredToken';

// The iOS keychain survives an uninstall and this database does not, so a token without the marker
// belongs to an earlier installation.
const installationStorage = createAsyncStorage('installation');

async function clearToken(): Promise<void> {
  await resetGenericPassword({ service });
}

export const tokenStorage: TokenStorage = {
  clearToken,

  async getToken() {
    if ((await installationStorage.getItem(INSTALLATION_MARKER_KEY)) === null) {
      await clearToken();
      return null;
    }
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },

  async setToken(token) {
    const result = await setGenericPassword('session', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`keychain write failed for service "${service}"`);
    }
    await installationStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
  },
};
