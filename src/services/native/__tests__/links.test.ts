import notifee, { EventType } from '@notifee/react-native';
import { Linking } from 'react-native';
import { createLinkService } from '../links';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  default: {
    getInitialNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
  EventType: { DISMISSED: 0, PRESS: 1 },
}));

const LINK_URL = 'skyfolio://spottings/1';
const notification = { data: { url: LINK_URL } };

function emitEvent(source: 'onForegroundEvent' | 'onBackgroundEvent', type = EventType.PRESS) {
  return jest.mocked(notifee[source]).mock.lastCall?.[0]({ type, detail: { notification } });
}

function subscribeToLinks() {
  const listener = jest.fn();
  return { listener, unsubscribe: createLinkService().subscribe(listener) };
}

beforeEach(() => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null);
  jest.spyOn(Linking, 'addEventListener').mockReturnValue({ remove: jest.fn() } as never);
});

it('returns the link that launched the app', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(LINK_URL);
  expect(await createLinkService().getInitialUrl()).toBe(LINK_URL);
});

it('returns the URL of the notification that launched the app', async () => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue({ notification } as never);
  expect(await createLinkService().getInitialUrl()).toBe(LINK_URL);
});

it('returns a tap that preceded getInitialUrl exactly once', async () => {
  const links = createLinkService();
  await emitEvent('onForegroundEvent');
  expect([await links.getInitialUrl(), await links.getInitialUrl()]).toEqual([LINK_URL, null]);
});

it('delivers a tap that arrived between getInitialUrl and subscribe', async () => {
  const links = createLinkService();
  const listener = jest.fn();
  await links.getInitialUrl();
  await emitEvent('onForegroundEvent');
  links.subscribe(listener);
  expect(listener.mock.calls).toEqual([[LINK_URL]]);
});

it.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'delivers a tap from %s',
  async source => {
    const { listener } = subscribeToLinks();
    await emitEvent(source);
    expect(listener.mock.calls).toEqual([[LINK_URL]]);
  }
);

it('ignores a dismissed notification', async () => {
  const { listener } = subscribeToLinks();
  await emitEvent('onForegroundEvent', EventType.DISMISSED);
  expect(listener).not.toHaveBeenCalled();
});

it('delivers nothing after unsubscribing', async () => {
  const { listener, unsubscribe } = subscribeToLinks();
  unsubscribe();
  await emitEvent('onForegroundEvent');
  expect(listener).not.toHaveBeenCalled();
});
