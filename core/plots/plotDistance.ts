import { type Coordinates, getCoordinates, type NullableCoordinates } from '@/core/geo/coordinates';
import { getDistanceM } from '@/core/geo/getDistanceM';

import type { PlotSummary } from './plot';

/** A position this close to a saved plot is probably that plot. */
const NEARBY_DISTANCE_M = 150;

export interface NearbyPlot {
  plot: PlotSummary;
  distanceM: number;
}

/** Returns null when either position is unknown. */
export function getPlotDistanceM(
  plot: NullableCoordinates,
  position: Coordinates | null,
): number | null {
  const coordinates = getCoordinates(plot);
  return coordinates && position ? getDistanceM(position, coordinates) : null;
}

/** Returns the nearest plot within `NEARBY_DISTANCE_M` of `position`. */
export function findNearbyPlot(plots: PlotSummary[], position: Coordinates): NearbyPlot | null {
  let nearest: NearbyPlot | null = null;
  for (const plot of plots) {
    const distanceM = getPlotDistanceM(plot, position);
    if (distanceM === null || distanceM > NEARBY_DISTANCE_M) continue;
    if (nearest === null || distanceM < nearest.distanceM) nearest = { plot, distanceM };
  }
  return nearest;
}
