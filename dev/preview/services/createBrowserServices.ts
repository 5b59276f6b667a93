import type { AppServices } from '@/services/types';
import { subscribeToSetting, useDeviceStore } from '../device/deviceStore';
import { camera } from './camera';
import { DateTimePicker } from './DateTimePicker';
import { createFileStorage } from './fileStorage';
import { imageCache } from './imageCache';
import { imageProcessor } from './imageProcessor';
import { links } from './links';
import { location } from './location';
import { notifications } from './notifications';
import { PhoneSafeAreaProvider } from './PhoneSafeAreaProvider';
import { photoPicker } from './photoPicker';
import { socialAuth } from './socialAuth';
import { keyValueStorage, tokenStorage } from './storage';

export async function createBrowserServices(): Promise<AppServices> {
  return {
    config: { apiUrl: window.location.origin, supportEmail: 'support@example.com' },
    camera,
    fileStorage: await createFileStorage(),
    haptics: { trigger() {} },
    imageCache,
    imageProcessor,
    keyValueStorage,
    links,
    location,
    networkMonitor: {
      getIsOnline: async () => !useDeviceStore.getState().isAirplaneMode,
      subscribe: listener =>
        subscribeToSetting('isAirplaneMode', isAirplaneMode => listener(!isAirplaneMode)),
    },
    notifications,
    photoPicker,
    share: {
      async sharePhoto(uri) {
        Object.assign(document.createElement('a'), { href: uri, download: 'sky.jpg' }).click();
      },
    },
    socialAuth,
    splash: { hide: async () => document.getElementById('splash')?.remove() },
    tokenStorage,
    DateTimePicker,
    SafeAreaProvider: PhoneSafeAreaProvider,
  };
}
