import type { RouteLeg } from '@/core/dependencies/routingService';
import { type Coordinates, getCoordinates } from '@/core/geo/coordinates';
import type { PlotSummary } from '@/core/plots/plot';

import type { Plan } from './plan';
import { isEstimate, type PlanRoute } from './planRoute';

export interface Stop {
  plot: PlotSummary;
  /** The plot has a visit on the plan's date. */
  isVisited: boolean;
}

export interface LocatedStop extends Stop {
  coordinates: Coordinates;
}

/** A stop as the database returns it. Its leg can be stale. */
export interface StoredStop extends Stop {
  planId: string;
  leg: RouteLeg | null;
}

export interface PlanDetail extends Pick<Plan, 'id' | 'name' | 'plannedFor'> {
  /** In visiting order. A stop's number is its index plus 1. */
  locatedStops: LocatedStop[];
  unlocatedStops: Stop[];
  /** The key of `locatedStops`. */
  routeKey: string;
  /** The routing server's route, or null when none is stored for exactly these stops. */
  roadRoute: PlanRoute | null;
}

/** Changes whenever a plot is added, removed or reordered, or its pin moves. */
export function getRouteKey(plots: Pick<PlotSummary, 'id' | 'lat' | 'lng'>[]): string {
  return plots.map(({ id, lat, lng }) => `${id}@${lat},${lng}`).join(';');
}

export function createPlanDetail(plan: Plan, storedStops: StoredStop[]): PlanDetail {
  const locatedStops: LocatedStop[] = [];
  const unlocatedStops: Stop[] = [];
  const legs: RouteLeg[] = [];
  for (const { plot, isVisited, leg } of storedStops) {
    const coordinates = getCoordinates(plot);
    if (coordinates) locatedStops.push({ plot, isVisited, coordinates });
    else unlocatedStops.push({ plot, isVisited });
    if (coordinates && leg) legs.push(leg);
  }

  const routeKey = getRouteKey(locatedStops.map((stop) => stop.plot));
  const origin = getCoordinates({ lat: plan.originLat, lng: plan.originLng });
  const route = { origin, legs, geometry: plan.routeGeometry };
  // A restored backup can have a matching key and a stop without a leg.
  const isCurrent = plan.routeKey === routeKey && legs.length === locatedStops.length;
  const roadRoute = isCurrent && !isEstimate(route) ? route : null;

  const { id, name, plannedFor } = plan;
  return { id, name, plannedFor, locatedStops, unlocatedStops, routeKey, roadRoute };
}

/** Lists the plot ID of every stop, with the stops that have no location last. */
export function listPlotIds(plan: PlanDetail): string[] {
  return [...plan.locatedStops, ...plan.unlocatedStops].map((stop) => stop.plot.id);
}

export function listStopCoordinates(plan: PlanDetail): Coordinates[] {
  return plan.locatedStops.map((stop) => stop.coordinates);
}

export function countStops(plan: PlanDetail): number {
  return plan.locatedStops.length + plan.unlocatedStops.length;
}

/** `order` lists every index into `locatedStops`. A new order drops the road route. */
export function reorderStops(plan: PlanDetail, order: number[]): PlanDetail {
  const locatedStops = order.map((stopIndex) => plan.locatedStops[stopIndex]!);
  const routeKey = getRouteKey(locatedStops.map((stop) => stop.plot));
  return routeKey === plan.routeKey ? plan : { ...plan, locatedStops, routeKey, roadRoute: null };
}

export function moveStop(plan: PlanDetail, fromIndex: number, toIndex: number): PlanDetail {
  const order = [...plan.locatedStops.keys()];
  order.splice(toIndex, 0, ...order.splice(fromIndex, 1));
  return reorderStops(plan, order);
}
