import notifee, { EventType } from '@notifee/react-native';
import type { Event, Notification } from '@notifee/react-native';
import { Linking } from 'react-native';
import type { LinkService } from '@/services/types';

function getNotificationUrl(notification: Notification | undefined): string | null {
  const url = notification?.data?.url;
  return typeof url === 'string' ? url : null;
}

/** Call once from the entry point: notifee requires its background handler before any render. */
export function createLinkService(): LinkService {
  const tapListeners = new Set<(url: string) => void>();
  // With a scene delegate, iOS reports a cold-start tap only as an event, which can arrive before
  // the navigator subscribes.
  let undeliveredTapUrl: string | null = null;

  function takeUndeliveredTapUrl(): string | null {
    const url = undeliveredTapUrl;
    undeliveredTapUrl = null;
    return url;
  }

  async function handleNotificationEvent({ type, detail }: Event): Promise<void> {
    const url = getNotificationUrl(detail.notification);
    if (type !== EventType.PRESS || url === null) {
      return;
    }
    if (tapListeners.size === 0) {
      undeliveredTapUrl = url;
    }
    tapListeners.forEach(listener => listener(url));
  }

  notifee.onForegroundEvent(handleNotificationEvent);
  notifee.onBackgroundEvent(handleNotificationEvent);

  return {
    async getInitialUrl() {
      const tapUrl = takeUndeliveredTapUrl();
      const [linkUrl, initialNotification] = await Promise.all([
        Linking.getInitialURL(),
        notifee.getInitialNotification(),
      ]);
      return tapUrl ?? getNotificationUrl(initialNotification?.notification) ?? linkUrl ?? null;
    },

    subscribe(listener) {
      const linkSubscription = Linking.addEventListener('url', ({ url }) => listener(url));
      tapListeners.add(listener);
      const tapUrl = takeUndeliveredTapUrl();
      if (tapUrl !== null) {
        listener(tapUrl);
      }
      return () => {
        linkSubscription.remove();
        tapListeners.delete(listener);
      };
    },

    openUrl: url => Linking.openURL(url),
    openSystemSettings: () => Linking.openSettings(),
  };
}
