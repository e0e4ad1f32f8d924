import { configure, fetch } from '@react-native-community/netinfo';
import { createNetworkMonitor } from './networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), fetch: jest.fn() }));

it('turns off reachability requests', () => {
  createNetworkMonitor();
  expect(jest.mocked(configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected=%s to isOnline=%s', async (isConnected, isOnline) => {
  (fetch as jest.Mock).mockResolvedValue({ isConnected });
  expect(await createNetworkMonitor().isOnline()).toBe(isOnline);
});
