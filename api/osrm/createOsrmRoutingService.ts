import { runWithTimeout } from '@/api/runWithTimeout';
import type { RoutingService } from '@/core/dependencies/routingService';

import { createOsrmClient, type OsrmOptions } from './createOsrmClient';
import { fetchReachablePath } from './fetchReachablePath';
import { createRoute, createWaypoints, getStopOrder, type RoadPath } from './roadPath';
import { shortenTrip } from './shortenTrip';

/** Covers every request of one call, and the time that they spend in the queue. */
const ROUTING_TIMEOUT_MS = 10_000;

/** Create one service per server: its calls share a rate limit. */
export function createOsrmRoutingService(options: OsrmOptions): RoutingService {
  const client = createOsrmClient(options);

  return {
    async optimise(origin, stops, callerSignal) {
      const deadlineMs = performance.now() + ROUTING_TIMEOUT_MS;
      const trip = await runRequests(ROUTING_TIMEOUT_MS, callerSignal, (signal) =>
        fetchReachablePath(client, client.fetchTrip, createWaypoints(origin, stops), signal),
      );
      const path = await runRequests(deadlineMs - performance.now(), callerSignal, (signal) =>
        shortenTrip(client, trip, signal),
      ).catch((error: unknown) => {
        if (callerSignal?.aborted) throw error;
        // The trip is a complete route, so a failure to shorten it is not an error.
        return trip;
      });
      return createRoute(path, getStopOrder(path, stops));
    },

    async getRoute(origin, stops, callerSignal) {
      const path = await runRequests(ROUTING_TIMEOUT_MS, callerSignal, (signal) =>
        fetchReachablePath(client, client.fetchRoute, createWaypoints(origin, stops), signal),
      );
      return createRoute(path, [...stops.keys()]);
    },
  };
}

function runRequests(
  timeoutMs: number,
  callerSignal: AbortSignal | undefined,
  sendRequests: (signal: AbortSignal) => Promise<RoadPath>,
): Promise<RoadPath> {
  return runWithTimeout(timeoutMs, (timeoutSignal) =>
    sendRequests(callerSignal ? AbortSignal.any([timeoutSignal, callerSignal]) : timeoutSignal),
  );
}
