import type { LocationFix } from '@/core/dependencies/locationService';
import type { Unsubscribe } from '@/core/dependencies/observable';
import type { ServiceDependencies } from '@/core/dependencies/serviceDependencies';

import { isFreshFix, isMoreAccurate, LOCATION_TIMEOUT_MS } from './fixRules';

/** After this long in the background, the user can be at another plot. */
const MAX_BACKGROUND_MS = 5 * 60_000;

interface BestFixListeners {
  onBetterFix: (fix: LocationFix) => void;
  /** The provider failed, or the app was in the background for too long. */
  onInterrupt: () => void;
}

/**
 * Reports each fresh fix that is the most accurate so far, for `LOCATION_TIMEOUT_MS` of foreground
 * time, or until the first fix if that takes longer. Background time does not count, because
 * Android suspends location updates while the camera activity is in the foreground.
 */
export function watchBestFix(
  { locationService, isForeground }: Pick<ServiceDependencies, 'locationService' | 'isForeground'>,
  { onBetterFix, onInterrupt }: BestFixListeners,
): Unsubscribe {
  const startedAtMs = Date.now();
  let deadlineMs = startedAtMs + LOCATION_TIMEOUT_MS;
  let backgroundStartMs = startedAtMs;
  let bestFix: LocationFix | null = null;

  function handleFix(fix: LocationFix): void {
    if (!isForeground.getValue()) return;
    if (bestFix !== null && Date.now() > deadlineMs) {
      stopWatching();
    } else if (isFreshFix(fix, startedAtMs) && isMoreAccurate(fix, bestFix)) {
      bestFix = fix;
      onBetterFix(fix);
    }
  }

  function handleForegroundChange(): void {
    if (!isForeground.getValue()) {
      backgroundStartMs = Date.now();
      return;
    }
    const backgroundDurationMs = Date.now() - backgroundStartMs;
    deadlineMs += backgroundDurationMs;
    if (backgroundDurationMs > MAX_BACKGROUND_MS) {
      stopWatching();
      onInterrupt();
    }
  }

  function stopWatching(): void {
    unsubscribeFromFixes();
    unsubscribeFromForeground();
  }

  const unsubscribeFromFixes = locationService.watchFixes(handleFix, onInterrupt);
  const unsubscribeFromForeground = isForeground.subscribe(handleForegroundChange);
  return stopWatching;
}
