import { onlineManager } from '@tanstack/react-query';
import { createContext, useContext, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { ApiClient } from '@/services/api/client';
import type { AppRuntime } from '@/services/runtime';
import type { AppServices } from '@/services/types';
import type { SessionState } from '@/store/sessionStore';
import type { SettingsState } from '@/store/settingsStore';
import type { ToastState } from '@/store/toastStore';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime was called outside RuntimeContext');
  }
  return runtime;
}

export function useServices(): AppServices {
  return useRuntime().services;
}

export function useApiClient(): ApiClient {
  return useRuntime().apiClient;
}

export function useSession<Selection>(selector: (state: SessionState) => Selection): Selection {
  return useStore(useRuntime().sessionStore, selector);
}

/** A change that cannot be stored shows an error, and lasts until the app closes. */
export function useSettings(): SettingsState {
  const { settings, updateSettings } = useStore(useRuntime().settingsStore);
  const showToast = useShowToast();
  return {
    settings,
    updateSettings: change =>
      updateSettings(change).catch(() =>
        showToast("Couldn't save that setting. Is your phone's storage full?", 'error')
      ),
  };
}

export function useShowToast(): ToastState['showToast'] {
  return useStore(useRuntime().toastStore, state => state.showToast);
}

/** Whether the device is online and the last request reached the server. */
export function useIsConnected(): boolean {
  const isOnline = useIsOnline();
  const isServerReachable = useStore(
    useRuntime().connectionStore,
    state => state.isServerReachable
  );
  return isOnline && isServerReachable;
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
