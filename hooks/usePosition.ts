import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDependencies } from '@/context/DependenciesContext';
import { useServices } from '@/context/ServicesContext';
import type { LocationFix } from '@/core/dependencies/locationService';

import { useObservable } from './useObservable';

/** The user's newest known position. It refreshes whenever the screen appears, without a prompt. */
export function usePosition(): LocationFix | null {
  const { positionService } = useServices();
  const isForeground = useObservable(useDependencies().isForeground);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused && isForeground) void positionService.refreshPosition();
  }, [isFocused, isForeground, positionService]);

  return useObservable(positionService.position);
}
