import {
  Accuracy,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';

import { locationService } from '@/device/locationService';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true };
const DENIED = { status: 'denied', granted: false };
const LOCATION = { coords: { latitude: 18.9, longitude: 98.9, accuracy: 6 }, timestamp: 1000 };
const EXPECTED_FIX = { lat: 18.9, lng: 98.9, accuracyM: 6, timestampMs: 1000 };

function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

beforeEach(() => {
  jest.clearAllMocks();
  getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  hasServicesEnabledAsync.mockResolvedValue(true);
});

describe('getAccess', () => {
  it.each([
    ['undetermined', { status: 'undetermined', granted: false }],
    ['denied', DENIED],
    ['precise', { ...GRANTED, android: { accuracy: 'fine' } }],
    ['precise', { ...GRANTED, ios: { accuracy: 'full' } }],
    ['approximate', { ...GRANTED, android: { accuracy: 'coarse' } }],
    ['approximate', { ...GRANTED, ios: { accuracy: 'reduced' } }],
  ])('returns %s for %j', async (expectedAccess, permission) => {
    getForegroundPermissionsAsync.mockResolvedValue(permission);

    expect(await locationService.getAccess()).toBe(expectedAccess);
  });

  it('returns servicesOff when the location switch is off', async () => {
    hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await locationService.getAccess()).toBe('servicesOff');
  });

  it('does not prompt', async () => {
    await locationService.getAccess();

    expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('requestAccess', () => {
  it('returns the answer to the prompt', async () => {
    requestForegroundPermissionsAsync.mockResolvedValue(DENIED);

    expect(await locationService.requestAccess()).toBe('denied');
  });
});

describe('getLastKnownFix', () => {
  it('returns the last position as a fix', async () => {
    getLastKnownPositionAsync.mockResolvedValue(LOCATION);

    expect(await locationService.getLastKnownFix(60_000)).toEqual(EXPECTED_FIX);
  });

  it('returns null when no position is newer than maxAgeMs', async () => {
    getLastKnownPositionAsync.mockResolvedValue(null);

    expect(await locationService.getLastKnownFix(60_000)).toBeNull();
    expect(getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 60_000 });
  });

  it('returns null without permission', async () => {
    getForegroundPermissionsAsync.mockResolvedValue(DENIED);
    getLastKnownPositionAsync.mockRejectedValue(new Error('Not authorized'));

    expect(await locationService.getLastKnownFix(60_000)).toBeNull();
  });
});

describe('watchFixes', () => {
  const removeWatch = jest.fn();
  const onFix = jest.fn();
  const onError = jest.fn();

  function startWatch() {
    const unsubscribe = locationService.watchFixes(onFix, onError);
    const [options, emitLocation, emitError] = watchPositionAsync.mock.lastCall;
    return { unsubscribe, options, emitLocation, emitError };
  }

  beforeEach(() => {
    watchPositionAsync.mockResolvedValue({ remove: removeWatch });
  });

  it('requests refinements for a stationary device', () => {
    expect(startWatch().options).toMatchObject({
      accuracy: Accuracy.Highest,
      distanceInterval: 0,
      timeInterval: 1000,
    });
  });

  it('suppresses the Android settings dialog', () => {
    expect(startWatch().options.mayShowUserSettingsDialog).toBe(false);
  });

  it('reports a position as a fix', () => {
    startWatch().emitLocation(LOCATION);

    expect(onFix).toHaveBeenCalledWith(EXPECTED_FIX);
  });

  it('ignores a position with a negative accuracy', () => {
    startWatch().emitLocation({ ...LOCATION, coords: { latitude: 0, longitude: 0, accuracy: -1 } });

    expect(onFix).not.toHaveBeenCalled();
  });

  it('reports a stream error', () => {
    startWatch().emitError('Services are disabled');

    expect(onError.mock.lastCall[0].message).toBe('Location watch failed: Services are disabled');
  });

  it('reports a watch that fails to start', async () => {
    watchPositionAsync.mockRejectedValue(new Error('Not authorized'));

    startWatch();
    await flushPromises();

    expect(onError.mock.lastCall[0].message).toBe('Location watch failed: Error: Not authorized');
  });

  it('removes a native watch that starts after the caller unsubscribes', async () => {
    startWatch().unsubscribe();
    await flushPromises();

    expect(removeWatch).toHaveBeenCalledTimes(1);
  });

  it('reports nothing after the caller unsubscribes', () => {
    const { unsubscribe, emitLocation, emitError } = startWatch();

    unsubscribe();
    emitLocation(LOCATION);
    emitError('Services are disabled');

    expect(onFix).not.toHaveBeenCalled();
    expect(onError).not.toHaveBeenCalled();
  });
});
