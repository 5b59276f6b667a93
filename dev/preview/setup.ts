// A page without the app, from which Playwright prepares the device before a launch.
import { useDeviceStore } from './device/deviceStore';
import { storeSession } from './device/storeSession';

window.prepareDevice = async (settings, authResult) => {
  useDeviceStore.setState(settings);
  if (authResult) {
    await storeSession(authResult);
  }
};
