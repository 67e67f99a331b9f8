import { DeviceEventEmitter } from 'react-native';

import { isForeground } from '@/device/isForeground';

jest.unmock('react-native/Libraries/AppState/AppState');
jest.mock('react-native/Libraries/AppState/NativeAppState', () => ({
  getConstants: () => ({ initialAppState: 'active' }),
  getCurrentAppState: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
}));

function emitAppState(appState) {
  DeviceEventEmitter.emit('appStateDidChange', { app_state: appState });
}

beforeEach(() => emitAppState('active'));

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('maps the app state %s to %s', (appState, expected) => {
  emitAppState(appState);

  expect(isForeground.getValue()).toBe(expected);
});

it('notifies a listener until it unsubscribes', () => {
  const values = [];
  const unsubscribe = isForeground.subscribe(() => values.push(isForeground.getValue()));

  emitAppState('background');
  unsubscribe();
  emitAppState('active');

  expect(values).toEqual([false]);
});

it('does not notify a listener when the app only becomes inactive', () => {
  const listener = jest.fn();
  isForeground.subscribe(listener);

  emitAppState('inactive');

  expect(listener).not.toHaveBeenCalled();
});
