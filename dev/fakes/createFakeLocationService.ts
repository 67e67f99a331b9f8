import type {
  LocationAccess,
  LocationFix,
  LocationService,
} from '@/core/dependencies/locationService';

import type { Conditions } from '../conditions';

/** Mae Rim, north of Chiang Mai. */
const POSITION = { lat: 18.88712, lng: 98.95645 };

const BEHAVIOURS = {
  normal: { access: 'precise', fixDelayMs: 300, accuracyM: 6 },
  slow: { access: 'precise', fixDelayMs: 20_000, accuracyM: 35 },
  approximate: { access: 'approximate', fixDelayMs: 300, accuracyM: 2000 },
  denied: { access: 'denied', fixDelayMs: 0, accuracyM: null },
} as const;

export interface FakeLocationService extends LocationService {
  /** Delivers a fix to every active watch. */
  emitFix: (overrides?: Partial<LocationFix>) => void;
}

export function createFakeLocationService(conditions: Conditions): FakeLocationService {
  const listeners = new Set<(fix: LocationFix) => void>();

  function createFix(overrides?: Partial<LocationFix>): LocationFix {
    const { accuracyM } = BEHAVIOURS[conditions.getValue().location];
    return { ...POSITION, accuracyM, timestampMs: Date.now(), ...overrides };
  }

  function getAccess(): Promise<LocationAccess> {
    return Promise.resolve(BEHAVIOURS[conditions.getValue().location].access);
  }

  return {
    getAccess,
    requestAccess: getAccess,
    getLastKnownFix: () =>
      Promise.resolve(conditions.getValue().location === 'normal' ? createFix() : null),
    watchFixes(onFix, onError) {
      const { access, fixDelayMs } = BEHAVIOURS[conditions.getValue().location];
      const timer = setTimeout(() => {
        if (access === 'denied') onError(new Error('location access is denied'));
        else onFix(createFix());
      }, fixDelayMs);
      listeners.add(onFix);
      return () => {
        clearTimeout(timer);
        listeners.delete(onFix);
      };
    },
    emitFix: (overrides) => listeners.forEach((listener) => listener(createFix(overrides))),
  };
}
