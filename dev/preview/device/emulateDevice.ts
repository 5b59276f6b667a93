import { Appearance } from 'react-native';
import { openDeepLink } from '../services/links';
import { tapNotification } from '../services/notifications';
import { emulateAirplaneMode } from './airplaneMode';
import { applySetting, useDeviceStore } from './deviceStore';
import { emulateFontScale } from './fontScale';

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
  };
}
