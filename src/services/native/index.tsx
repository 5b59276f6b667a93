import type { PropsWithChildren } from 'react';
import BootSplash from 'react-native-bootsplash';
import Config from 'react-native-config';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { AppServices } from '@/services/types';
import { camera } from './camera';
import { parseAppConfig } from './config';
import { DateTimePicker } from './DateTimePicker';
import { fileStorage } from './fileStorage';
import { haptics } from './haptics';
import { imageCache } from './imageCache';
import { imageProcessor } from './imageProcessor';
import { keyValueStorage } from './keyValueStorage';
import { createLinkService } from './links';
import { createLocationService } from './location';
import { createNetworkMonitor } from './networkMonitor';
import { notifications } from './notifications';
import { photoPicker } from './photoPicker';
import { share } from './share';
import { socialAuth } from './socialAuth';
import { tokenStorage } from './tokenStorage';

function DeviceSafeAreaProvider({ children }: PropsWithChildren) {
  return <SafeAreaProvider initialMetrics={initialWindowMetrics}>{children}</SafeAreaProvider>;
}

export function createNativeServices(): AppServices {
  return {
    config: parseAppConfig(Config, __DEV__),
    camera,
    fileStorage,
    haptics,
    imageCache,
    imageProcessor,
    keyValueStorage,
    links: createLinkService(),
    location: createLocationService(),
    networkMonitor: createNetworkMonitor(),
    notifications,
    photoPicker,
    share,
    socialAuth,
    splash: { hide: () => BootSplash.hide({ fade: true }) },
    tokenStorage,
    DateTimePicker,
    SafeAreaProvider: DeviceSafeAreaProvider,
  };
}
