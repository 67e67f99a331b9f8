import { type Coordinates, getCoordinates } from '@/core/geo/coordinates';
import { getDistanceM } from '@/core/geo/getDistanceM';
import { estimateRoute } from '@/core/routing/estimateRoute';

import { listStopCoordinates, type PlanDetail } from './planDetail';
import type { PlanRoute } from './planRoute';

/** A position within this distance of the stored origin does not justify a request. */
const MAX_ORIGIN_DRIFT_M = 200;

/** Returns the road route, or else straight lines from `position` or from the first stop. */
export function getCurrentRoute(plan: PlanDetail, position: Coordinates | null): PlanRoute {
  if (plan.roadRoute) return plan.roadRoute;
  const origin = position && getCoordinates(position);
  const { legs, geometry } = estimateRoute(origin, listStopCoordinates(plan));
  return { origin, legs, geometry };
}

export function needsRouteRefresh(plan: PlanDetail, position: Coordinates | null): boolean {
  const waypointCount = plan.locatedStops.length + (position ? 1 : 0);
  if (waypointCount < 2) return false;
  if (!plan.roadRoute) return true;
  if (!position) return false;
  const { origin } = plan.roadRoute;
  return origin === null || getDistanceM(origin, position) > MAX_ORIGIN_DRIFT_M;
}
