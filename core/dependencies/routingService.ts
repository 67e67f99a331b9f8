import type { Coordinates } from '@/core/geo/coordinates';

export interface RouteLeg {
  /** Null for a straight-line estimate. */
  durationS: number | null;
  distanceM: number;
}

export interface Route {
  /** Indexes into `stops`, in visiting order. */
  order: number[];
  /** `legs[i]` arrives at `stops[order[i]]`. */
  legs: RouteLeg[];
  /** An encoded polyline of precision 5, or null for an estimate. */
  geometry: string | null;
}

export interface RoutingService {
  /** Chooses the visiting order of an open trip that starts at `origin`. */
  optimise: (origin: Coordinates, stops: Coordinates[]) => Promise<Route>;
  /** Keeps the order of `stops`. */
  getRoute: (origin: Coordinates, stops: Coordinates[]) => Promise<Route>;
}
