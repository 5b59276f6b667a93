import type { LocalNotification, NotificationService } from '@/services/types';
import { FakePermission } from './permissions';

export class FakeNotifications extends FakePermission implements NotificationService {
  shown: LocalNotification[] = [];
  scheduled: (LocalNotification & { firstFireAt: Date })[] = [];

  showOutcome = async (notification: LocalNotification): Promise<void> => {
    this.shown.push(notification);
  };

  scheduleDailyReminder = async (reminder: LocalNotification, firstFireAt: Date): Promise<void> => {
    const others = this.scheduled.filter(({ id }) => id !== reminder.id);
    this.scheduled = [...others, { ...reminder, firstFireAt }];
  };

  cancelNotification = async (notificationId: string): Promise<void> => {
    this.shown = this.shown.filter(({ id }) => id !== notificationId);
    this.scheduled = this.scheduled.filter(({ id }) => id !== notificationId);
  };

  cancelAllNotifications = async (): Promise<void> => {
    this.shown = [];
    this.scheduled = [];
  };
}
