import { z } from 'zod';

export interface OsrmRoute {
  geometry: string;
  /** Seconds and metres, in visiting order. */
  legs: { duration: number; distance: number }[];
}

interface OsrmWaypoint {
  /** Metres from the requested coordinates to the road. */
  distance: number;
}

interface RouteResponse {
  routes: [OsrmRoute];
  waypoints: OsrmWaypoint[];
}

interface TripResponse {
  trips: [OsrmRoute];
  /** In request order. `waypoint_index` is the position in the trip. */
  waypoints: (OsrmWaypoint & { waypoint_index: number })[];
}

interface TableResponse {
  durations: (number | null)[][];
}

const ENCODED_POLYLINE_REGEX = /^[?-~]+$/;

const measureSchema = z.number().nonnegative();
const waypointSchema = z.object({ distance: measureSchema });

/** Successes and errors both carry a code. */
export const responseCodeSchema = z.object({ code: z.string() });

function createRouteSchema(coordinateCount: number): z.ZodType<OsrmRoute> {
  const legSchema = z.object({ duration: measureSchema, distance: measureSchema });
  return z.object({
    geometry: z.string().regex(ENCODED_POLYLINE_REGEX),
    legs: z.array(legSchema).length(coordinateCount - 1),
  });
}

export function createRouteResponseSchema(coordinateCount: number): z.ZodType<RouteResponse> {
  return z.object({
    routes: z.tuple([createRouteSchema(coordinateCount)]),
    waypoints: z.array(waypointSchema).length(coordinateCount),
  });
}

export function createTripResponseSchema(coordinateCount: number): z.ZodType<TripResponse> {
  return z.object({
    trips: z.tuple([createRouteSchema(coordinateCount)]),
    waypoints: z
      .array(waypointSchema.extend({ waypoint_index: z.int().min(0).lt(coordinateCount) }))
      .length(coordinateCount)
      .refine((waypoints) => {
        const positions = waypoints.map((waypoint) => waypoint.waypoint_index);
        return positions[0] === 0 && new Set(positions).size === positions.length;
      }, 'waypoint_index values must be distinct and start with 0'),
  });
}

export function createTableResponseSchema(coordinateCount: number): z.ZodType<TableResponse> {
  const rowSchema = z.array(measureSchema.nullable()).length(coordinateCount);
  return z.object({ durations: z.array(rowSchema).length(coordinateCount) });
}
