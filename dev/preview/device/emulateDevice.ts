import { Appearance, BackHandler } from 'react-native';
import { openDeepLink } from '../services/links';
import { tapNotification } from '../services/notifications';
import { emulateAirplaneMode } from './airplaneMode';
import { applySetting, useDeviceStore } from './deviceStore';
import { emulateFontScale } from './fontScale';

type BackPressHandler = Parameters<typeof BackHandler.addEventListener>[1];

/** Returns a function that presses the button. As on Android, the newest handler runs first. */
function emulateBackButton(): () => boolean {
  const handlers = new Set<BackPressHandler>();
  BackHandler.addEventListener = (_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  };
  const createEvent = () => new Event('hardwareBackPress') as never;
  return () => [...handlers].reverse().some(handler => handler(createEvent()));
}

/** Adds the operating-system behaviour that a browser lacks, and publishes `window.device`. */
export function emulateDevice(): void {
  emulateAirplaneMode();
  emulateFontScale();
  applySetting('colorScheme', colorScheme => Appearance.setColorScheme(colorScheme ?? 'auto'));
  window.device = {
    getState: useDeviceStore.getState,
    setState: changes => {
      useDeviceStore.setState(changes);
    },
    openDeepLink,
    tapNotification,
    pressBack: emulateBackButton(),
  };
}
