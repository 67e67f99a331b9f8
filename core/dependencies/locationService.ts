import type { Coordinates } from '@/core/geo/coordinates';

import type { Unsubscribe } from './observable';

/** `servicesOff` means that permission is granted but the phone's location switch is off. */
export type LocationAccess = 'precise' | 'approximate' | 'servicesOff' | 'denied' | 'undetermined';

export interface LocationFix extends Coordinates {
  accuracyM: number | null;
  timestampMs: number;
}

export interface LocationService {
  /** Never prompts. */
  getAccess: () => Promise<LocationAccess>;
  requestAccess: () => Promise<LocationAccess>;
  /** Returns null without permission, or when the last fix is older than `maxAgeMs`. */
  getLastKnownFix: (maxAgeMs: number) => Promise<LocationFix | null>;
  /** Never prompts. The first fix can be a cached one, so check its `timestampMs`. */
  watchFixes: (onFix: (fix: LocationFix) => void, onError: (error: Error) => void) => Unsubscribe;
}

export function canReadLocation(access: LocationAccess): boolean {
  return access === 'precise' || access === 'approximate';
}
