import notifee, {
  AlarmType,
  AndroidImportance,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import type { AndroidChannel, Notification } from '@notifee/react-native';
import { checkNotifications, requestNotifications } from 'react-native-permissions';
import type { LocalNotification, NotificationService } from '@/services/types';
import { toPermissionStatus } from './permissionStatus';

const SMALL_ICON_RESOURCE = 'ic_notification';
const SMALL_ICON_COLOR = '#0062CC';

const OUTCOME_CHANNEL: AndroidChannel = {
  id: 'vote-outcomes',
  name: 'Vote outcomes',
  description: 'When the community has judged one of your spottings',
  importance: AndroidImportance.DEFAULT,
};

const DAILY_CHANNEL: AndroidChannel = {
  id: 'daily-feature',
  name: 'Daily feature',
  description: 'A reminder at the time you choose',
  importance: AndroidImportance.DEFAULT,
};

/** Creates `channel` if it is missing (a no-op on iOS) and returns the notifee payload. */
async function prepareNotification(
  { id, title, body, url }: LocalNotification,
  channel: AndroidChannel
): Promise<Notification> {
  await notifee.createChannel(channel);
  return {
    id,
    title,
    body,
    data: { url },
    android: {
      channelId: channel.id,
      smallIcon: SMALL_ICON_RESOURCE,
      color: SMALL_ICON_COLOR,
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
    },
  };
}

export const notifications: NotificationService = {
  // notifee reports "never asked" and "blocked" as the same status on Android.
  async getPermission() {
    const { status } = await checkNotifications();
    return toPermissionStatus([status]);
  },

  async requestPermission() {
    const { status } = await requestNotifications(['alert', 'sound']);
    return toPermissionStatus([status]);
  },

  async showOutcome(notification) {
    await notifee.displayNotification(await prepareNotification(notification, OUTCOME_CHANNEL));
  },

  async scheduleDailyReminder(notification, firstFireAt) {
    await notifee.createTriggerNotification(
      await prepareNotification(notification, DAILY_CHANNEL),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: firstFireAt.getTime(),
        repeatFrequency: RepeatFrequency.DAILY,
        // An inexact alarm fires in Doze mode and needs no SCHEDULE_EXACT_ALARM permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      }
    );
  },

  cancelNotification: id => notifee.cancelNotification(id),
  cancelAllNotifications: () => notifee.cancelAllNotifications(),
};
