import { z } from 'zod';

import { ROUTE_LEG_KINDS } from '@/core/dependencies/routingService';
import { latitudeSchema, longitudeSchema } from '@/core/geo/coordinates';

export const MAX_STOP_COUNT = 25;

export const planSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  plannedFor: z.iso.date().nullable(),
  /** The position that the route was requested from, or null for the first stop. */
  originLat: latitudeSchema.nullable(),
  originLng: longitudeSchema.nullable(),
  totalDurationS: z.number().nonnegative().nullable(),
  totalDistanceM: z.number().nonnegative().nullable(),
  /** An encoded polyline of precision 5. */
  routeGeometry: z.string().nullable(),
  /**
   * Identifies the ordered stops and coordinates of the stored route. The totals, the geometry and
   * the legs are stale unless it equals the key of the current stops.
   */
  routeKey: z.string().nullable(),
  routedAt: z.iso.datetime().nullable(),
  createdAt: z.iso.datetime(),
});

export const planStopSchema = z.object({
  id: z.string().min(1),
  planId: z.string().min(1),
  plotId: z.string().min(1),
  /** Ascending within a plan. A removed stop leaves a gap. */
  order: z.int().nonnegative(),
  legKind: z.enum(ROUTE_LEG_KINDS).nullable(),
  legDurationS: z.number().nonnegative().nullable(),
  legDistanceM: z.number().nonnegative().nullable(),
  snapDistanceM: z.number().nonnegative().nullable(),
});

export type Plan = z.infer<typeof planSchema>;
export type PlanStop = z.infer<typeof planStopSchema>;

/** The fields that the user edits. */
export type PlanFields = Pick<Plan, 'name' | 'plannedFor'>;

/** Returns a plan without a route. */
export function createPlan(fields: Pick<Plan, 'id' | 'name' | 'plannedFor' | 'createdAt'>): Plan {
  return {
    originLat: null,
    originLng: null,
    totalDurationS: null,
    totalDistanceM: null,
    routeGeometry: null,
    routeKey: null,
    routedAt: null,
    ...fields,
  };
}

/** Returns a stop without a leg. */
export function createPlanStop(
  fields: Pick<PlanStop, 'id' | 'planId' | 'plotId' | 'order'>,
): PlanStop {
  return { legKind: null, legDurationS: null, legDistanceM: null, snapDistanceM: null, ...fields };
}
