import {
  Accuracy,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  type LocationObject,
  type LocationOptions,
  type LocationPermissionResponse,
  PermissionStatus,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';

import type {
  LocationAccess,
  LocationFix,
  LocationService,
} from '@/core/dependencies/locationService';

const WATCH_OPTIONS: LocationOptions = {
  accuracy: Accuracy.Highest,
  // Android's default of 25 m sends no refinements to a person who stands still.
  distanceInterval: 0,
  timeInterval: 1000,
  mayShowUserSettingsDialog: false,
};

async function resolveAccess(permission: LocationPermissionResponse): Promise<LocationAccess> {
  if (permission.status === PermissionStatus.UNDETERMINED) return 'undetermined';
  if (!permission.granted) return 'denied';
  if (!(await hasServicesEnabledAsync())) return 'servicesOff';

  const isApproximate =
    permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
  return isApproximate ? 'approximate' : 'precise';
}

function convertToFix({ coords, timestamp }: LocationObject): LocationFix | null {
  // Core Location marks invalid coordinates with a negative accuracy.
  if (coords.accuracy !== null && coords.accuracy < 0) return null;

  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    timestampMs: timestamp,
  };
}

export const locationService: LocationService = {
  getAccess: async () => resolveAccess(await getForegroundPermissionsAsync()),
  requestAccess: async () => resolveAccess(await requestForegroundPermissionsAsync()),

  async getLastKnownFix(maxAgeMs) {
    const { granted } = await getForegroundPermissionsAsync();
    if (!granted) return null;

    const location = await getLastKnownPositionAsync({ maxAge: maxAgeMs });
    return location && convertToFix(location);
  },

  watchFixes(onFix, onError) {
    // The native watch starts asynchronously, so it can still report after the caller unsubscribes.
    let isSubscribed = true;

    function handleLocation(location: LocationObject): void {
      const fix = convertToFix(location);
      if (isSubscribed && fix) onFix(fix);
    }

    function handleError(cause: unknown): void {
      if (isSubscribed) onError(new Error(`Location watch failed: ${String(cause)}`, { cause }));
    }

    const pendingWatch = watchPositionAsync(WATCH_OPTIONS, handleLocation, handleError).catch(
      handleError,
    );

    return () => {
      isSubscribed = false;
      void pendingWatch.then((watch) => watch?.remove());
    };
  },
};
