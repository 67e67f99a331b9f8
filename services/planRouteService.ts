import type { Route } from '@/core/dependencies/routingService';
import type { Coordinates } from '@/core/geo/coordinates';
import {
  listPlotIds,
  listStopCoordinates,
  type PlanDetail,
  reorderStops,
} from '@/core/plans/planDetail';
import { serialiseLeg, serialiseRoute } from '@/core/plans/routeFields';
import { estimateNearestNeighbourRoute } from '@/core/routing/estimateRoute';
import * as planRepository from '@/database/planRepository';
import * as planStopRepository from '@/database/planStopRepository';

import type { ServiceContext } from './serviceContext';

/**
 * A null `origin` starts the route at the first stop. Both functions return the resulting plan, or
 * null when they discard the route because the stored stops no longer equal those of `plan`.
 */
export interface PlanRouteService {
  /** Orders the stops by driving time, or by straight-line distance when the server fails. */
  orderStops: (plan: PlanDetail, origin: Coordinates | null) => Promise<PlanDetail | null>;
  /** Fetches the legs of the current order. A failed or aborted request changes nothing. */
  refreshRoute: (
    plan: PlanDetail,
    origin: Coordinates | null,
    signal?: AbortSignal,
  ) => Promise<PlanDetail | null>;
}

export function createPlanRouteService({
  database,
  routingService,
  isOnline,
}: ServiceContext): PlanRouteService {
  /** Returns null when offline, and for any failure: each has the same fallback. */
  async function fetchRoute(sendRequest: () => Promise<Route>): Promise<Route | null> {
    return isOnline.getValue() ? sendRequest().catch(() => null) : null;
  }

  function saveRoute(
    plan: PlanDetail,
    origin: Coordinates | null,
    { order, legs, geometry }: Route,
  ): Promise<PlanDetail | null> {
    return database.runTransaction(async (sql) => {
      const storedPlan = await planRepository.findPlanDetail(sql, plan.id);
      if (storedPlan?.routeKey !== plan.routeKey) return null;

      const orderedPlan = reorderStops(storedPlan, order);
      const routeFields = serialiseRoute({ origin, legs, geometry }, orderedPlan.routeKey);
      await planRepository.updatePlan(sql, plan.id, routeFields);
      await planStopRepository.updateStopOrder(sql, plan.id, listPlotIds(orderedPlan));
      for (const [stopIndex, { plot }] of orderedPlan.locatedStops.entries()) {
        const legFields = serialiseLeg(legs[stopIndex]!);
        await planStopRepository.updateStopLeg(sql, plan.id, plot.id, legFields);
      }
      return planRepository.findPlanDetail(sql, plan.id);
    });
  }

  return {
    async orderStops(plan, origin) {
      const stops = listStopCoordinates(plan);
      const route = await fetchRoute(() => routingService.optimise(origin, stops));
      return saveRoute(plan, origin, route ?? estimateNearestNeighbourRoute(origin, stops));
    },

    async refreshRoute(plan, origin, signal) {
      const stops = listStopCoordinates(plan);
      const route = await fetchRoute(() => routingService.getRoute(origin, stops, signal));
      return route && !signal?.aborted ? saveRoute(plan, origin, route) : plan;
    },
  };
}
