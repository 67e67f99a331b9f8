import { decode } from '@mapbox/polyline';

import type { MapPolyline } from '@/core/dependencies/map';
import type { RouteLeg } from '@/core/dependencies/routingService';
import type { Coordinates } from '@/core/geo/coordinates';
import { sumNumbers } from '@/core/numbers/sumNumbers';

export interface PlanRoute {
  /** The position that the route was requested from. A leg of kind `start` overrides it. */
  origin: Coordinates | null;
  /** `legs[i]` arrives at located stop `i`. */
  legs: RouteLeg[];
  geometry: string | null;
}

export function isEstimate(route: PlanRoute): boolean {
  return route.legs.some((leg) => leg.kind === 'estimate');
}

/** Returns null when no leg has a driving time. */
export function getTotalDurationS(route: PlanRoute): number | null {
  const durationsS = route.legs.flatMap((leg) => leg.durationS ?? []);
  return durationsS.length === 0 ? null : sumNumbers(durationsS);
}

export function getTotalDistanceM(route: PlanRoute): number {
  return sumNumbers(route.legs.map((leg) => leg.distanceM));
}

/** Returns null when the route has nothing to connect, such as one stop without an origin. */
export function getRoutePolyline(route: PlanRoute, stops: Coordinates[]): MapPolyline | null {
  if (route.geometry !== null) {
    return { points: decode(route.geometry).map(([lat, lng]) => ({ lat, lng })), isDashed: false };
  }
  if (!isEstimate(route)) return null;
  return { points: route.origin ? [route.origin, ...stops] : stops, isDashed: true };
}
