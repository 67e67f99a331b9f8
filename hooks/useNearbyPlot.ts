import { useMemo } from 'react';

import type { Coordinates } from '@/core/geo/coordinates';
import { findNearbyPlot, type NearbyPlot } from '@/core/plots/plotDistance';

import { usePlots } from './usePlots';

/** The saved plot that `position` probably duplicates. */
export function useNearbyPlot(position: Coordinates | null): NearbyPlot | null {
  const { data: plots } = usePlots();
  return useMemo(
    () => (plots && position ? findNearbyPlot(plots, position) : null),
    [plots, position],
  );
}
