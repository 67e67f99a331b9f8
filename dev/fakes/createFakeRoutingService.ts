import type { RoutingService } from '@/core/dependencies/routingService';
import { estimateNearestNeighbourRoute, estimateRoute } from '@/core/routing/estimateRoute';

/** Orders by straight-line nearest neighbour and gives no times. */
export function createFakeRoutingService(): RoutingService {
  return {
    optimise: (origin, stops) => Promise.resolve(estimateNearestNeighbourRoute(origin, stops)),
    getRoute: (origin, stops) => Promise.resolve(estimateRoute(origin, stops)),
  };
}
