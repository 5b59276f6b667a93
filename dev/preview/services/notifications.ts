import type { LocalNotification, NotificationService } from '@/services/types';
import { useDeviceStore } from '../device/deviceStore';
import { openDeepLink } from './links';
import { createPermissionService } from './permissions';

function excludeId<Item extends LocalNotification>(items: Item[], id: string): Item[] {
  return items.filter(item => item.id !== id);
}

/** Opens the deep link of a delivered notification or a scheduled reminder. */
export function tapNotification(id: string): void {
  const state = useDeviceStore.getState();
  const notification = [...state.notifications, ...state.reminders].find(item => item.id === id);
  if (!notification) {
    throw new Error(`no notification or reminder has id '${id}'`);
  }
  useDeviceStore.setState({ notifications: excludeId(state.notifications, id) });
  openDeepLink(notification.url);
}

export const notifications: NotificationService = {
  ...createPermissionService('notificationPermission'),
  async showOutcome(notification) {
    if (useDeviceStore.getState().notificationPermission === 'granted') {
      useDeviceStore.setState(state => ({
        notifications: [...excludeId(state.notifications, notification.id), notification],
      }));
    }
  },
  async scheduleDailyReminder(notification, firstFireAt) {
    const reminder = { ...notification, firstFireAt: firstFireAt.toISOString() };
    useDeviceStore.setState(state => ({
      reminders: [...excludeId(state.reminders, reminder.id), reminder],
    }));
  },
  async cancelNotification(id) {
    useDeviceStore.setState(state => ({
      notifications: excludeId(state.notifications, id),
      reminders: excludeId(state.reminders, id),
    }));
  },
  async cancelAllNotifications() {
    useDeviceStore.setState({ notifications: [], reminders: [] });
  },
};
