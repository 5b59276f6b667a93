import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { DeviceState } from './types';

const DEVICE_STORAGE_KEY = 'device';

const INITIAL_STATE: DeviceState = {
  cameraPermission: 'requestable',
  locationPermission: 'requestable',
  notificationPermission: 'requestable',
  permissionPromptResult: 'granted',
  isAirplaneMode: false,
  hasCamera: true,
  isStorageFull: false,
  coordinates: { lat: 53.27066, lon: -9.05679 },
  fontScale: 1,
  bottomInset: 34,
  colorScheme: null,
  initialUrl: null,
  notifications: [],
  reminders: [],
  openedUrls: [],
};

export const useDeviceStore = create(persist(() => INITIAL_STATE, { name: DEVICE_STORAGE_KEY }));

// The control panel and the app run in separate frames, and share the state through localStorage.
window.addEventListener('storage', event => {
  if (event.key === DEVICE_STORAGE_KEY) {
    useDeviceStore.persist.rehydrate();
  }
});

/** Calls `listener` each time the setting `key` changes. Returns the unsubscribe function. */
export function subscribeToSetting<Key extends keyof DeviceState>(
  key: Key,
  listener: (value: DeviceState[Key]) => void
): () => void {
  return useDeviceStore.subscribe((state, previousState) => {
    if (state[key] !== previousState[key]) {
      listener(state[key]);
    }
  });
}

/** Calls `apply` with the setting's current value and with each later one. */
export function applySetting<Key extends keyof DeviceState>(
  key: Key,
  apply: (value: DeviceState[Key]) => void
): void {
  apply(useDeviceStore.getState()[key]);
  subscribeToSetting(key, apply);
}
