import type { LocationFix } from '@/core/dependencies/locationService';

export const LOCATION_TIMEOUT_MS = 15_000;

/** A watch can start with a cached fix. An older one than this can be from the drive to the plot. */
const MAX_CACHED_FIX_AGE_MS = 5000;

export function isFreshFix(fix: LocationFix, requestedAtMs: number): boolean {
  return fix.timestampMs >= requestedAtMs - MAX_CACHED_FIX_AGE_MS;
}

export function isMoreAccurate(fix: LocationFix, otherFix: LocationFix | null): boolean {
  return otherFix === null || (fix.accuracyM ?? Infinity) < (otherFix.accuracyM ?? Infinity);
}
