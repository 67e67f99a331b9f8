import { useEffect, useEffectEvent, useState } from 'react';

import { useDependencies } from '@/context/DependenciesContext';
import { useServices } from '@/context/ServicesContext';
import {
  canReadLocation,
  type LocationAccess,
  type LocationFix,
} from '@/core/dependencies/locationService';
import { MAX_BACKGROUND_MS } from '@/core/location/fixRules';
import { subscribeToResume } from '@/core/location/subscribeToResume';
import { watchBestFix } from '@/core/location/watchBestFix';
import { useObservable } from '@/hooks/useObservable';

/** Also covers the time in which no watch runs, such as before the user grants location access. */
function useHasExceededBackgroundLimit(): boolean {
  const { isForeground } = useDependencies();
  const [hasExceededLimit, setHasExceededLimit] = useState(false);

  useEffect(
    () =>
      subscribeToResume(isForeground, (backgroundDurationMs) => {
        if (backgroundDurationMs > MAX_BACKGROUND_MS) setHasExceededLimit(true);
      }),
    [isForeground],
  );
  return hasExceededLimit;
}

/**
 * Watches for the best fix while `isEnabled`, and again after a change of location access.
 * Returns whether a fix can still arrive.
 */
export function useCaptureFix(isEnabled: boolean, onFix: (fix: LocationFix) => void): boolean {
  const dependencies = useDependencies();
  const { positionService } = useServices();
  const access = useObservable(positionService.access);
  const isForeground = useObservable(dependencies.isForeground);
  const hasExceededBackgroundLimit = useHasExceededBackgroundLimit();
  const [endedWatchAccess, setEndedWatchAccess] = useState<LocationAccess | null>(null);
  const handleFix = useEffectEvent(onFix);
  const hasEnded = hasExceededBackgroundLimit || access === endedWatchAccess;
  const isWatching = isEnabled && !hasEnded && canReadLocation(access);

  // The user can grant access in the system settings and come back.
  useEffect(() => {
    if (isForeground) void positionService.refreshAccess();
  }, [isForeground, positionService]);

  useEffect(() => {
    if (!isWatching) return;
    return watchBestFix(dependencies, {
      onBetterFix: (fix) => handleFix(fix),
      onEnd: () => setEndedWatchAccess(access),
    });
  }, [access, dependencies, isWatching]);

  return isWatching;
}
