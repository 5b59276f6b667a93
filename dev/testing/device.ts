import { act } from '@testing-library/react-native';
import { AppState, BackHandler, Dimensions, Platform, type AppStateStatus } from 'react-native';

export const PHONE_SIZE = { width: 390, height: 844 };

/** Records the listeners of a React Native module whose Jest mock never calls them. */
function captureListeners<Listener>(target: typeof AppState | typeof BackHandler): Set<Listener> {
  const listeners = new Set<Listener>();
  Object.assign(target, {
    addEventListener(_eventName: string, listener: Listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  });
  return listeners;
}

const appStateListeners = captureListeners<(state: AppStateStatus) => void>(AppState);
const backListeners = captureListeners<() => boolean>(BackHandler);

/** Call it before rendering. */
export function setWindow(metrics: { width?: number; height?: number; fontScale?: number }): void {
  const window = { ...PHONE_SIZE, scale: 3, fontScale: 1, ...metrics };
  Dimensions.set({ window, screen: window });
}

/** Call it before rendering. Changes `Platform.OS` only; modules still resolve for iOS. */
export function setPlatform(name: 'ios' | 'android'): void {
  jest.replaceProperty(Platform, 'OS', name);
}

export async function setAppState(state: AppStateStatus): Promise<void> {
  Object.assign(AppState, { currentState: state });
  await act(() => appStateListeners.forEach(listener => listener(state)));
}

/** Calls the listeners from the newest until one handles the press, as Android does. */
export async function pressHardwareBack(): Promise<void> {
  await act(() => {
    [...backListeners].reverse().some(listener => listener());
  });
}

beforeEach(() => {
  setWindow({});
  Object.assign(AppState, { currentState: 'active' });
});
