import type { LocationFix } from '@/core/dependencies/locationService';
import type { Unsubscribe } from '@/core/dependencies/observable';
import type { ServiceDependencies } from '@/core/dependencies/serviceDependencies';

import { isFreshFix, isMoreAccurate, LOCATION_TIMEOUT_MS, MAX_BACKGROUND_MS } from './fixRules';
import { subscribeToResume } from './subscribeToResume';

interface BestFixListeners {
  onBetterFix: (fix: LocationFix) => void;
  /** The timeout expired, the provider failed, or the app was in the background for too long. */
  onEnd: () => void;
}

/**
 * Reports each fresh fix that is the most accurate so far, for `LOCATION_TIMEOUT_MS` of foreground
 * time, or until the first fix if that takes longer. Background time does not count, because
 * Android suspends location updates while the camera activity is in the foreground.
 */
export function watchBestFix(
  { locationService, isForeground }: Pick<ServiceDependencies, 'locationService' | 'isForeground'>,
  { onBetterFix, onEnd }: BestFixListeners,
): Unsubscribe {
  const startedAtMs = Date.now();
  let deadlineMs = startedAtMs + LOCATION_TIMEOUT_MS;
  let bestFix: LocationFix | null = null;

  function handleFix(fix: LocationFix): void {
    if (!isForeground.getValue()) return;
    if (bestFix !== null && Date.now() > deadlineMs) {
      endWatch();
    } else if (isFreshFix(fix, startedAtMs) && isMoreAccurate(fix, bestFix)) {
      bestFix = fix;
      onBetterFix(fix);
    }
  }

  function handleResume(backgroundDurationMs: number): void {
    if (backgroundDurationMs > MAX_BACKGROUND_MS) endWatch();
    else deadlineMs += backgroundDurationMs;
  }

  function removeListeners(): void {
    unsubscribeFromFixes();
    unsubscribeFromResume();
  }

  function endWatch(): void {
    removeListeners();
    onEnd();
  }

  const unsubscribeFromFixes = locationService.watchFixes(handleFix, endWatch);
  const unsubscribeFromResume = subscribeToResume(isForeground, handleResume);
  return removeListeners;
}
