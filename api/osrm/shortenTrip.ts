import { optimiseStopOrder } from '@/core/routing/optimiseStopOrder';

import type { OsrmClient } from './createOsrmClient';
import { sumDurationS, type RoadPath } from './roadPath';

/** `/trip` is exact for an origin and up to 8 stops, and a heuristic above that. */
export const MAX_EXACT_TRIP_WAYPOINT_COUNT = 9;

/** Orders a long trip on the device, and returns whichever path takes less time. */
export async function shortenTrip(
  client: OsrmClient,
  trip: RoadPath,
  signal: AbortSignal,
): Promise<RoadPath> {
  if (trip.waypoints.length <= MAX_EXACT_TRIP_WAYPOINT_COUNT) return trip;

  const durationsS = await client.fetchTable(trip.waypoints, signal);
  if (!hasEveryDuration(durationsS)) return trip;

  const order = optimiseStopOrder(durationsS);
  const isOrderUnchanged = order.every((index, position) => index === position);
  if (isOrderUnchanged) return trip;

  const orderedWaypoints = order.map((index) => trip.waypoints[index]!);
  const path = await client.fetchRoute(orderedWaypoints, signal);
  return sumDurationS(path) < sumDurationS(trip) ? path : trip;
}

function hasEveryDuration(durationsS: (number | null)[][]): durationsS is number[][] {
  return durationsS.every((row) => !row.includes(null));
}
