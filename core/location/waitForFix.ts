import type { LocationFix, LocationService } from '@/core/dependencies/locationService';

import { isFreshFix, isMoreAccurate } from './fixRules';

const SUFFICIENT_ACCURACY_M = 50;

/**
 * Returns the first fresh fix within `SUFFICIENT_ACCURACY_M`. After `timeoutMs` or a provider
 * error it returns the most accurate fresh fix, or null.
 */
export function waitForFix(
  locationService: LocationService,
  timeoutMs: number,
): Promise<LocationFix | null> {
  const startedAtMs = Date.now();
  let bestFix: LocationFix | null = null;

  return new Promise((resolve) => {
    function handleFix(fix: LocationFix): void {
      if (!isFreshFix(fix, startedAtMs) || !isMoreAccurate(fix, bestFix)) return;
      bestFix = fix;
      if (fix.accuracyM !== null && fix.accuracyM <= SUFFICIENT_ACCURACY_M) finishWaiting();
    }

    function finishWaiting(): void {
      clearTimeout(timer);
      stopWatching();
      resolve(bestFix);
    }

    const timer = setTimeout(finishWaiting, timeoutMs);
    const stopWatching = locationService.watchFixes(handleFix, finishWaiting);
  });
}
