import { encode } from '@mapbox/polyline';

import type { HttpFetch } from '@/api/createHttpClient';
import type { OsrmRoute } from '@/api/osrm/osrmSchemas';
import { MAX_EXACT_TRIP_WAYPOINT_COUNT } from '@/api/osrm/shortenTrip';
import type { Coordinates } from '@/core/geo/coordinates';
import { estimateNearestNeighbourRoute } from '@/core/routing/estimateRoute';
import { optimiseStopOrder } from '@/core/routing/optimiseStopOrder';

import { simulateRoad } from './simulateRoad';

interface OsrmStubOptions {
  /** The distance from a position to the nearest road. */
  getSnapDistanceM?: (position: Coordinates) => number;
  /** No road connects a position on the island to a position off it. */
  isOnIsland?: (position: Coordinates) => boolean;
}

const ROADSIDE_SNAP_DISTANCE_M = 12;

/** Answers `/trip`, `/route` and `/table` in process, with the fields that the client reads. */
export function createOsrmStubFetch({
  getSnapDistanceM = () => ROADSIDE_SNAP_DISTANCE_M,
  isOnIsland = () => false,
}: OsrmStubOptions = {}): HttpFetch {
  function isDisconnected(positions: Coordinates[]): boolean {
    return new Set(positions.map(isOnIsland)).size > 1;
  }

  function createTripResponse(positions: Coordinates[]): Response {
    if (isDisconnected(positions)) return createErrorResponse('NoTrips');
    const order = getTripOrder(positions);
    return createOkResponse({
      trips: [simulateRoute(order.map((index) => positions[index]!))],
      waypoints: positions.map((position, index) => ({
        distance: getSnapDistanceM(position),
        waypoint_index: order.indexOf(index),
      })),
    });
  }

  function createRouteResponse(positions: Coordinates[]): Response {
    if (isDisconnected(positions)) return createErrorResponse('NoRoute');
    return createOkResponse({
      routes: [simulateRoute(positions)],
      waypoints: positions.map((position) => ({ distance: getSnapDistanceM(position) })),
    });
  }

  function createTableResponse(positions: Coordinates[]): Response {
    const getDurationS = (start: Coordinates, end: Coordinates) =>
      isDisconnected([start, end]) ? null : simulateRoad(start, end).durationS;
    return createOkResponse({
      durations: positions.map((start) => positions.map((end) => getDurationS(start, end))),
    });
  }

  function createResponse(url: string): Response {
    const { endpoint, positions } = parseOsrmUrl(url);
    if (endpoint === 'trip') return createTripResponse(positions);
    if (endpoint === 'route') return createRouteResponse(positions);
    if (endpoint === 'table') return createTableResponse(positions);
    return createErrorResponse('InvalidUrl');
  }

  return (url) => Promise.resolve(createResponse(url));
}

/** Like OSRM's, the order of a long trip is only a heuristic, which the client then shortens. */
function getTripOrder(positions: Coordinates[]): number[] {
  if (positions.length > MAX_EXACT_TRIP_WAYPOINT_COUNT) {
    return estimateNearestNeighbourRoute(null, positions).order;
  }
  return optimiseStopOrder(
    positions.map((start) => positions.map((end) => simulateRoad(start, end).durationS)),
  );
}

function simulateRoute(positions: Coordinates[]): OsrmRoute {
  const roads = positions
    .slice(1)
    .map((end, startIndex) => simulateRoad(positions[startIndex]!, end));
  const points = roads.flatMap((road) => road.points);
  return {
    geometry: encode(points.map(({ lat, lng }) => [lat, lng])),
    legs: roads.map((road) => ({ duration: road.durationS, distance: road.distanceM })),
  };
}

export function parseOsrmUrl(url: string): { endpoint: string; positions: Coordinates[] } {
  const [, endpoint = '', coordinateList = ''] = /\/(\w+)\/v1\/driving\/([^?]+)/.exec(url) ?? [];
  return { endpoint, positions: coordinateList.split(';').map(parsePosition) };
}

function parsePosition(text: string): Coordinates {
  const [lng, lat] = text.split(',');
  return { lat: Number(lat), lng: Number(lng) };
}

function createOkResponse(fields: object): Response {
  return new Response(JSON.stringify({ code: 'Ok', ...fields }));
}

function createErrorResponse(code: string): Response {
  return new Response(JSON.stringify({ code }), { status: 400 });
}
