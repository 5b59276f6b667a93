import notifee, { AlarmType, RepeatFrequency, TriggerType } from '@notifee/react-native';
import { notifications } from '../notifications';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  default: {
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    displayNotification: jest.fn(),
  },
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const notification = { id: 'n1', title: 'Title', body: 'Body', url: 'skyfolio://spottings/1' };

it('shows an outcome whose tap carries the URL', async () => {
  await notifications.showOutcome(notification);
  expect(jest.mocked(notifee.displayNotification).mock.lastCall?.[0]).toMatchObject({
    id: 'n1',
    data: { url: notification.url },
    android: { channelId: 'vote-outcomes', pressAction: { id: 'default' } },
  });
});

it('creates the channel that the reminder uses', async () => {
  await notifications.scheduleDailyReminder(notification, new Date(1000));
  expect(jest.mocked(notifee.createChannel).mock.lastCall?.[0].id).toBe('daily-feature');
});

it('repeats the reminder daily with an inexact alarm', async () => {
  await notifications.scheduleDailyReminder(notification, new Date(1000));
  expect(jest.mocked(notifee.createTriggerNotification).mock.lastCall?.[1]).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: 1000,
    repeatFrequency: RepeatFrequency.DAILY,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});
