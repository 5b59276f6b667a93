import NetInfo from '@react-native-community/netinfo';
import { createNetworkMonitor } from '../networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), fetch: jest.fn() }));

it('disables the reachability probe', () => {
  createNetworkMonitor();
  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected=%s to isOnline=%s', async (isConnected, expectedIsOnline) => {
  // With the probe disabled, iOS always reports isInternetReachable=false.
  jest
    .mocked(NetInfo.fetch)
    .mockResolvedValue({ isConnected, isInternetReachable: false } as never);
  expect(await createNetworkMonitor().getIsOnline()).toBe(expectedIsOnline);
});
