import { useEffect, useEffectEvent, useState } from 'react';

import { useDependencies } from '@/context/DependenciesContext';
import { useServices } from '@/context/ServicesContext';
import { canReadLocation, type LocationFix } from '@/core/dependencies/locationService';
import { watchBestFix } from '@/core/location/watchBestFix';
import { useObservable } from '@/hooks/useObservable';

/** Watches for the best fix while `isEnabled`. Returns whether a fix can still arrive. */
export function useCaptureFix(
  isEnabled: boolean,
  onBetterFix: (fix: LocationFix) => void,
): boolean {
  const dependencies = useDependencies();
  const { positionService } = useServices();
  const access = useObservable(positionService.access);
  const isForeground = useObservable(dependencies.isForeground);
  const [isInterrupted, setIsInterrupted] = useState(false);
  const handleBetterFix = useEffectEvent(onBetterFix);
  const isWatching = isEnabled && !isInterrupted && canReadLocation(access);

  // The user can grant access in the system settings and come back.
  useEffect(() => {
    if (isForeground) void positionService.refreshAccess();
  }, [isForeground, positionService]);

  // `access` restarts the watch when approximate access becomes precise.
  useEffect(() => {
    if (!isWatching) return;
    return watchBestFix(dependencies, {
      onBetterFix: (fix) => handleBetterFix(fix),
      onInterrupt: () => setIsInterrupted(true),
    });
  }, [access, dependencies, isWatching]);

  return isWatching;
}
