import type { RouteLeg } from '@/core/dependencies/routingService';

import type { Plan, PlanStop } from './plan';
import { getTotalDistanceM, getTotalDurationS, type PlanRoute } from './planRoute';

type RouteFields = Omit<Plan, 'id' | 'name' | 'plannedFor' | 'createdAt'>;

export type LegFields = Omit<PlanStop, 'id' | 'planId' | 'plotId' | 'order'>;

export function serialiseRoute(route: PlanRoute, routeKey: string): RouteFields {
  return {
    originLat: route.origin?.lat ?? null,
    originLng: route.origin?.lng ?? null,
    totalDurationS: getTotalDurationS(route),
    totalDistanceM: getTotalDistanceM(route),
    routeGeometry: route.geometry,
    routeKey,
    routedAt: new Date().toISOString(),
  };
}

export function serialiseLeg({ kind, durationS, distanceM, snapDistanceM }: RouteLeg): LegFields {
  return { legKind: kind, legDurationS: durationS, legDistanceM: distanceM, snapDistanceM };
}

/** Returns null for a stop that has never been routed. */
export function parseLeg(fields: LegFields): RouteLeg | null {
  const { legKind, legDurationS, legDistanceM, snapDistanceM } = fields;
  if (legKind === null || legDistanceM === null) return null;
  return { kind: legKind, durationS: legDurationS, distanceM: legDistanceM, snapDistanceM };
}
