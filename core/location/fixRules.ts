import type { LocationFix } from '@/core/dependencies/locationService';

export const LOCATION_TIMEOUT_MS = 15_000;

/** After this long in the background, the user can be at another plot. */
export const MAX_BACKGROUND_MS = 5 * 60_000;

/** A watch can start with a cached fix. An older one than this can be from the drive to the plot. */
const MAX_CACHED_FIX_AGE_MS = 5000;

/** A less accurate fix can be on a neighbouring plot. */
const MAX_PRECISE_ACCURACY_M = 100;

type FixAccuracy = Pick<LocationFix, 'accuracyM'>;

export function isFreshFix(fix: LocationFix, requestedAtMs: number): boolean {
  return fix.timestampMs >= requestedAtMs - MAX_CACHED_FIX_AGE_MS;
}

export function isApproximateFix(fix: FixAccuracy): boolean {
  return fix.accuracyM !== null && fix.accuracyM > MAX_PRECISE_ACCURACY_M;
}

export function isMoreAccurate(fix: FixAccuracy, otherFix: FixAccuracy | null): boolean {
  return otherFix === null || (fix.accuracyM ?? Infinity) < (otherFix.accuracyM ?? Infinity);
}
