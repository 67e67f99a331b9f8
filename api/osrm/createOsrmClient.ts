import { createHttpClient, type HttpClientOptions } from '@/api/createHttpClient';
import type { RouteLeg } from '@/core/dependencies/routingService';
import { coordinatesSchema } from '@/core/geo/coordinates';

import { createRateLimiter } from './createRateLimiter';
import {
  createRouteResponseSchema,
  createTableResponseSchema,
  createTripResponseSchema,
  responseCodeSchema,
  type OsrmRoute,
} from './osrmSchemas';
import { createStartLeg, type RoadPath, type RoutedWaypoint, type Waypoint } from './roadPath';

export interface OsrmOptions extends HttpClientOptions {
  baseUrl: string;
  /** The minimum time between requests. The default is the public server's limit. */
  requestIntervalMs?: number;
}

export type FetchPath = (waypoints: Waypoint[], signal: AbortSignal) => Promise<RoadPath>;

/** Each function sends one request and needs at least two waypoints. */
export interface OsrmClient {
  /** Starts at the first waypoint and lets the server order the others. */
  fetchTrip: FetchPath;
  /** Keeps the order of the waypoints. */
  fetchRoute: FetchPath;
  /** Returns `durationsS[from][to]`, which is null where there is no road. */
  fetchTable: (waypoints: Waypoint[], signal: AbortSignal) => Promise<(number | null)[][]>;
}

/** No road connects all of the waypoints. OSRM does not say which one is disconnected. */
export class NoRoadError extends Error {}

const PUBLIC_SERVER_REQUEST_INTERVAL_MS = 1000;
const NO_ROAD_CODES = ['NoTrips', 'NoRoute'];
const QUERIES = {
  trip: 'source=first&roundtrip=false&geometries=polyline&overview=full&generate_hints=false',
  // By default /route forbids U-turns at stops, which /trip and /table allow.
  route: 'geometries=polyline&overview=full&generate_hints=false&continue_straight=false',
  table: 'annotations=duration&generate_hints=false',
};

export function createOsrmClient({
  baseUrl,
  requestIntervalMs = PUBLIC_SERVER_REQUEST_INTERVAL_MS,
  ...httpOptions
}: OsrmOptions): OsrmClient {
  const httpClient = createHttpClient(httpOptions);
  const acquireRequestSlot = createRateLimiter(requestIntervalMs);

  async function fetchBody(
    endpoint: keyof typeof QUERIES,
    waypoints: Waypoint[],
    signal: AbortSignal,
  ): Promise<unknown> {
    const coordinateList = waypoints.map(formatWaypoint).join(';');
    const url = `/${endpoint}/v1/driving/${coordinateList}?${QUERIES[endpoint]}`;
    await acquireRequestSlot(signal);
    const { status, data } = await httpClient.get<unknown>(url, { baseURL: baseUrl, signal });

    const code = responseCodeSchema.safeParse(data).data?.code ?? 'no OSRM code';
    if (code === 'Ok') return data;
    const message = `OSRM /${endpoint} returned HTTP ${status} with ${code}`;
    throw NO_ROAD_CODES.includes(code) ? new NoRoadError(message) : new Error(message);
  }

  return {
    async fetchTrip(waypoints, signal) {
      const body = await fetchBody('trip', waypoints, signal);
      const response = createTripResponseSchema(waypoints.length).parse(body);
      const [trip] = response.trips;
      const routedWaypoints: RoutedWaypoint[] = [];
      response.waypoints.forEach(({ waypoint_index: position, distance }, index) => {
        routedWaypoints[position] = { ...waypoints[index]!, leg: getLeg(trip, position, distance) };
      });
      return { waypoints: routedWaypoints, geometry: trip.geometry };
    },

    async fetchRoute(waypoints, signal) {
      const body = await fetchBody('route', waypoints, signal);
      const response = createRouteResponseSchema(waypoints.length).parse(body);
      const [route] = response.routes;
      const routedWaypoints = response.waypoints.map(({ distance }, position) => ({
        ...waypoints[position]!,
        leg: getLeg(route, position, distance),
      }));
      return { waypoints: routedWaypoints, geometry: route.geometry };
    },

    async fetchTable(waypoints, signal) {
      const body = await fetchBody('table', waypoints, signal);
      return createTableResponseSchema(waypoints.length).parse(body).durations;
    },
  };
}

/** OSRM takes longitude first and refuses exponents such as 1e-7. */
function formatWaypoint({ coordinates }: Waypoint): string {
  const { lat, lng } = coordinatesSchema.parse(coordinates);
  return `${lng.toFixed(6)},${lat.toFixed(6)}`;
}

/** Returns the leg that arrives at `position` in the visiting order. */
function getLeg(route: OsrmRoute, position: number, snapDistanceM: number): RouteLeg {
  if (position === 0) return createStartLeg(snapDistanceM);
  const { duration, distance } = route.legs[position - 1]!;
  return { kind: 'road', durationS: duration, distanceM: distance, snapDistanceM };
}
