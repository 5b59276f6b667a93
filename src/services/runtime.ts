import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { createConnectionStore, type ConnectionStore } from '@/store/connectionStore';
import { createFeedStore, type FeedStore } from '@/store/feedStore';
import { loadGuideStore, type GuideStore } from '@/store/guideStore';
import { loadSessionStore, type SessionStore } from '@/store/sessionStore';
import { loadSettingsStore, type SettingsStore } from '@/store/settingsStore';
import { createToastStore, type ToastStore } from '@/store/toastStore';
import { createApiClient, type ApiClient } from './api/client';
import { hasErrorCode } from './api/errors';
import { persistCollection } from './collection/persistence';
import type { AppServices } from './types';
import { createUploadQueues, type UploadQueues } from './uploads/uploadQueues';

const QUERY_STALE_TIME_MS = 30_000;

/** The objects that live as long as the app does, built from the device services. */
export interface AppRuntime {
  services: AppServices;
  apiClient: ApiClient;
  queryClient: QueryClient;
  connectionStore: ConnectionStore;
  feedStore: FeedStore;
  guideStore: GuideStore;
  sessionStore: SessionStore;
  settingsStore: SettingsStore;
  toastStore: ToastStore;
  uploadQueues: UploadQueues;
}

/**
 * Requests run in every network state and are not retried, so that being offline or timing out
 * reaches the screen at once, as an error with a Retry button.
 */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: QUERY_STALE_TIME_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

export async function loadAppRuntime(services: AppServices): Promise<AppRuntime> {
  const [guideStore, sessionStore, settingsStore, isOnline] = await Promise.all([
    loadGuideStore(services.keyValueStorage),
    loadSessionStore(services),
    loadSettingsStore(services.keyValueStorage),
    services.networkMonitor.getIsOnline(),
  ]);

  onlineManager.setOnline(isOnline);
  onlineManager.setEventListener(setOnline => services.networkMonitor.subscribe(setOnline));
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', state =>
      setFocused(state === 'active')
    );
    return () => subscription.remove();
  });

  const connectionStore = createConnectionStore();
  const apiClient = createApiClient({
    apiUrl: services.config.apiUrl,
    getToken: () => sessionStore.getState().token,
    getIsOnline: () => onlineManager.isOnline(),
    onUnauthorized: () => sessionStore.getState().endSession({ hasExpired: true }),
    onReachability: isServerReachable => connectionStore.setState({ isServerReachable }),
  });

  const queryClient = createQueryClient();
  connectionStore.subscribe(({ isServerReachable }, previous) => {
    if (isServerReachable && !previous.isServerReachable) {
      queryClient.refetchQueries(
        { type: 'active', predicate: query => hasErrorCode(query.state.error, 'unreachable') },
        { cancelRefetch: false }
      );
    }
  });

  const feedStore = createFeedStore();
  sessionStore.subscribe(({ profile }, { profile: previousProfile }) => {
    if (previousProfile && !profile) {
      queryClient.removeQueries({
        predicate: query => query.queryKey.includes(previousProfile.id),
      });
      feedStore.getState().clearHiddenItems();
      services.notifications.cancelAllNotifications();
    }
  });

  const toastStore = createToastStore();
  const runtime = {
    services,
    apiClient,
    queryClient,
    connectionStore,
    feedStore,
    guideStore,
    sessionStore,
    settingsStore,
    toastStore,
  };
  await persistCollection(queryClient, sessionStore, services.keyValueStorage);
  return { ...runtime, uploadQueues: createUploadQueues(runtime) };
}
