import type { LocationFix, LocationService } from '@/core/dependencies/locationService';

import { isFreshFix, isMoreAccurate, LOCATION_TIMEOUT_MS } from './fixRules';

/**
 * Reports each more accurate fix that is timestamped within `LOCATION_TIMEOUT_MS` of `savedAtMs`,
 * then stops by itself. The timestamp is checked because timers are suspended in the background.
 */
export function watchLateFixes(
  locationService: LocationService,
  savedAtMs: number,
  onBetterFix: (fix: LocationFix) => void,
): void {
  let bestFix: LocationFix | null = null;

  function handleFix(fix: LocationFix): void {
    const isInTime =
      isFreshFix(fix, savedAtMs) && fix.timestampMs <= savedAtMs + LOCATION_TIMEOUT_MS;
    if (!isInTime || !isMoreAccurate(fix, bestFix)) return;
    bestFix = fix;
    onBetterFix(fix);
  }

  // A provider error needs no report: the plot already shows that it has no location.
  const stopWatching = locationService.watchFixes(handleFix, () => {});
  setTimeout(stopWatching, LOCATION_TIMEOUT_MS);
}
