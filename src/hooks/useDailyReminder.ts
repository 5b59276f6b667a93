import { useEffect } from 'react';
import { URL_PREFIX } from '@/config/constants';
import type { LocalNotification } from '@/services/types';
import { getNextOccurrence } from '@/utils/reminderTime';
import { useLocalDay } from './useLocalDay';
import { useNotificationPermission } from './useNotificationPermission';
import { useServices, useSession, useSettings } from './useRuntime';

const DAILY_REMINDER: LocalNotification = {
  id: 'daily-reminder',
  title: "Today's sky",
  body: 'Take a minute for the daily feature.',
  url: `${URL_PREFIX}daily`,
};

/**
 * Keeps a member's reminder scheduled. The system repeats it every 24 hours, so it is scheduled
 * again on each new day and time zone in which the app opens, to follow the local clock.
 */
export function useDailyReminder(): void {
  const { notifications } = useServices();
  const isMember = useSession(state => state.profile?.isMember ?? false);
  const { isDailyReminderEnabled, dailyReminderTime } = useSettings().settings;
  const { permission } = useNotificationPermission();
  const { date, timeZone } = useLocalDay();

  useEffect(() => {
    if (!isMember || !isDailyReminderEnabled) {
      notifications.cancelNotification(DAILY_REMINDER.id);
    } else if (permission === 'granted') {
      const firstFireAt = getNextOccurrence(dailyReminderTime, new Date());
      notifications.scheduleDailyReminder(DAILY_REMINDER, firstFireAt);
    }
  }, [
    dailyReminderTime,
    date,
    isDailyReminderEnabled,
    isMember,
    notifications,
    permission,
    timeZone,
  ]);
}
