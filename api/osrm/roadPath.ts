import type { Route, RouteLeg } from '@/core/dependencies/routingService';
import type { Coordinates } from '@/core/geo/coordinates';
import { sumNumbers } from '@/core/numbers/sumNumbers';

export interface Waypoint {
  coordinates: Coordinates;
  /** Index into the caller's stops, or null for the origin. */
  stopIndex: number | null;
}

export interface RoutedWaypoint extends Waypoint {
  /** The leg that arrives here. The first waypoint's kind is `start`. */
  leg: RouteLeg;
}

/** A route through the origin, if it is used, and the reachable stops. */
export interface RoadPath {
  /** In visiting order. */
  waypoints: RoutedWaypoint[];
  geometry: string | null;
}

const UNREACHABLE_LEG: RouteLeg = {
  kind: 'unreachable',
  durationS: null,
  distanceM: 0,
  snapDistanceM: null,
};

export function createWaypoints(origin: Coordinates | null, stops: Coordinates[]): Waypoint[] {
  const stopWaypoints = stops.map((coordinates, stopIndex) => ({ coordinates, stopIndex }));
  return origin ? [{ coordinates: origin, stopIndex: null }, ...stopWaypoints] : stopWaypoints;
}

export function createStartLeg(snapDistanceM: number | null): RouteLeg {
  return { kind: 'start', durationS: null, distanceM: 0, snapDistanceM };
}

export function sumDurationS(path: RoadPath): number {
  return sumNumbers(path.waypoints.map(({ leg }) => leg.durationS ?? 0));
}

/** Lists the stops that `path` visits, then the stops that it skips. */
export function getStopOrder(path: RoadPath, stops: Coordinates[]): number[] {
  const visitedIndexes = path.waypoints.flatMap(({ stopIndex }) => stopIndex ?? []);
  const skippedIndexes = [...stops.keys()].filter((index) => !visitedIndexes.includes(index));
  return [...visitedIndexes, ...skippedIndexes];
}

export function createRoute(path: RoadPath, order: number[]): Route {
  const legsByStopIndex = new Map(path.waypoints.map(({ stopIndex, leg }) => [stopIndex, leg]));
  return {
    order,
    legs: order.map((stopIndex) => legsByStopIndex.get(stopIndex) ?? UNREACHABLE_LEG),
    geometry: path.geometry,
  };
}
