import type { Route, RouteLeg } from '@/core/dependencies/routingService';
import type { Coordinates } from '@/core/geo/coordinates';
import { getDistanceM } from '@/core/geo/getDistanceM';

interface IndexedStop extends Coordinates {
  stopIndex: number;
}

/** Keeps the order of `stops` and joins them with straight lines. */
export function estimateRoute(origin: Coordinates | null, stops: Coordinates[]): Route {
  return {
    order: [...stops.keys()],
    legs: stops.map((stop, stopIndex) => estimateLeg(stops[stopIndex - 1] ?? origin, stop)),
    geometry: null,
  };
}

/** Always continues to the nearest unvisited stop. A null `origin` starts at the first stop. */
export function estimateNearestNeighbourRoute(
  origin: Coordinates | null,
  stops: Coordinates[],
): Route {
  const unvisitedStops = new Set(stops.map((stop, stopIndex) => ({ ...stop, stopIndex })));
  const orderedStops: IndexedStop[] = [];
  while (unvisitedStops.size > 0) {
    const nextStop = findNextStop(orderedStops.at(-1) ?? origin, [...unvisitedStops]);
    orderedStops.push(nextStop);
    unvisitedStops.delete(nextStop);
  }
  return {
    ...estimateRoute(origin, orderedStops),
    order: orderedStops.map((stop) => stop.stopIndex),
  };
}

function findNextStop(position: Coordinates | null, stops: IndexedStop[]): IndexedStop {
  if (!position) return stops[0]!;
  return stops.reduce((nearestStop, stop) =>
    getDistanceM(position, stop) < getDistanceM(position, nearestStop) ? stop : nearestStop,
  );
}

function estimateLeg(departure: Coordinates | null, stop: Coordinates): RouteLeg {
  return {
    kind: departure ? 'estimate' : 'start',
    durationS: null,
    distanceM: departure ? getDistanceM(departure, stop) : 0,
    snapDistanceM: null,
  };
}
