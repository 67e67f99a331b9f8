import { addEventListener, configure } from '@react-native-community/netinfo';

import { isOnline } from '@/device/isOnline';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

const [emitNetworkState] = addEventListener.mock.lastCall;

beforeEach(() => emitNetworkState({ isConnected: true }));

it('disables the reachability requests', () => {
  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it('configures NetInfo before subscribing', () => {
  const [configureIndex] = configure.mock.invocationCallOrder;
  const [subscribeIndex] = addEventListener.mock.invocationCallOrder;

  expect(configureIndex).toBeLessThan(subscribeIndex);
});

it.each([
  [true, { isConnected: true, isInternetReachable: false }],
  [true, { isConnected: null, isInternetReachable: null }],
  [false, { isConnected: false, isInternetReachable: false }],
])('is %s for %j', (expected, networkState) => {
  emitNetworkState(networkState);

  expect(isOnline.getValue()).toBe(expected);
});

it('notifies a listener when the connection is lost', () => {
  const listener = jest.fn();
  isOnline.subscribe(listener);

  emitNetworkState({ isConnected: false });

  expect(listener).toHaveBeenCalledTimes(1);
});
