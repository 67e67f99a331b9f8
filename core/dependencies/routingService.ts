import type { Coordinates } from '@/core/geo/coordinates';

/**
 * - `road`: driven from the origin or from the previous reachable stop.
 * - `estimate`: a straight line from the origin or from the previous stop.
 * - `start`: the route starts at this stop.
 * - `unreachable`: no road connects this stop to the route, which skips it.
 */
export const ROUTE_LEG_KINDS = ['road', 'estimate', 'start', 'unreachable'] as const;

export interface RouteLeg {
  kind: (typeof ROUTE_LEG_KINDS)[number];
  /** Null unless `kind` is `road`. */
  durationS: number | null;
  /** 0 when `kind` is `start` or `unreachable`. */
  distanceM: number;
  /** From the stop to the road that the route uses for it, or null when unknown. */
  snapDistanceM: number | null;
}

export interface Route {
  /** Every index into `stops`, in visiting order. */
  order: number[];
  /** `legs[i]` arrives at `stops[order[i]]`. */
  legs: RouteLeg[];
  /** An encoded polyline of precision 5, or null when no leg is a `road`. */
  geometry: string | null;
}

/**
 * A route starts at its first reachable stop when `origin` is null or has no road to the stops.
 * Both functions reject when offline, refused, timed out or aborted by `signal`.
 */
export interface RoutingService {
  /** Chooses the visiting order of an open trip. Unreachable stops come last. */
  optimise: (
    origin: Coordinates | null,
    stops: Coordinates[],
    signal?: AbortSignal,
  ) => Promise<Route>;
  /** Keeps the order of `stops`. */
  getRoute: (
    origin: Coordinates | null,
    stops: Coordinates[],
    signal?: AbortSignal,
  ) => Promise<Route>;
}
