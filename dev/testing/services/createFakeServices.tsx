import type { PropsWithChildren } from 'react';
import { Image, type ImageProps } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { AppServices, CachedImageProps, SocialAuthorization } from '@/services/types';
import { PHONE_SIZE } from '../device';
import { server } from '../server';
import { FakeCamera, FakePhotoPicker } from './camera';
import { DateTimePicker } from './DateTimePicker';
import { FakeFileStorage } from './fileStorage';
import { createFakeImageProcessor } from './imageProcessor';
import { FakeLinks } from './links';
import { FakeLocation } from './location';
import { FakeNetworkMonitor } from './networkMonitor';
import { FakeNotifications } from './notifications';
import { FakeKeyValueStorage, FakeTokenStorage } from './storage';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, ...PHONE_SIZE },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

function PhoneSafeAreaProvider({ children }: PropsWithChildren) {
  return <SafeAreaProvider initialMetrics={PHONE_METRICS}>{children}</SafeAreaProvider>;
}

/** Loads nothing: a test fires its `load` or `error` event. */
function CachedImage({ uri, cacheKey, style, ...props }: CachedImageProps) {
  const source = { uri, cacheKey };
  const imageStyle = style as ImageProps['style'];
  return <Image testID="cached-image" source={source} style={imageStyle} {...props} />;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

/** One phone, online and with every permission granted, that talks to the test's fake server. */
export function createFakeServices() {
  const fileStorage = new FakeFileStorage();
  const networkMonitor = new FakeNetworkMonitor();
  networkMonitor.subscribe(isOnline => server.setIsReachable(isOnline));

  return {
    config: { apiUrl: server.url, supportEmail: 'support@example.com' },
    camera: new FakeCamera(fileStorage),
    fileStorage,
    haptics: { trigger: jest.fn() },
    imageCache: { CachedImage, preload: jest.fn(), clear: jest.fn(async () => {}) },
    imageProcessor: createFakeImageProcessor(fileStorage),
    keyValueStorage: new FakeKeyValueStorage(),
    links: new FakeLinks(),
    location: new FakeLocation(),
    networkMonitor,
    notifications: new FakeNotifications(),
    photoPicker: new FakePhotoPicker(fileStorage),
    share: { sharePhoto: jest.fn(async (_uri: string) => {}) },
    socialAuth: {
      authorize: jest.fn(async (_url: string): Promise<SocialAuthorization | null> => null),
    },
    splash: { hide: jest.fn(async () => {}) },
    tokenStorage: new FakeTokenStorage(),
    DateTimePicker,
    SafeAreaProvider: PhoneSafeAreaProvider,
  } satisfies AppServices;
}
