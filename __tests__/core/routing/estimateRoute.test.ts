import { estimateNearestNeighbourRoute, estimateRoute } from '@/core/routing/estimateRoute';

const ORIGIN = { lat: 18, lng: 99 };
// 0.01° of latitude is 1,112 m.
const STOPS = [18.03, 18.01, 18.02].map((lat) => ({ lat, lng: 99 }));

function getRoundedDistancesM(route) {
  return route.legs.map((leg) => Math.round(leg.distanceM));
}

describe('estimateRoute', () => {
  it('keeps the order of the stops', () => {
    expect(estimateRoute(ORIGIN, STOPS).order).toEqual([0, 1, 2]);
  });

  it('measures each leg from the previous stop', () => {
    expect(getRoundedDistancesM(estimateRoute(ORIGIN, STOPS))).toEqual([3336, 2224, 1112]);
  });

  it('gives no time and no geometry', () => {
    expect(estimateRoute(ORIGIN, [STOPS[0]])).toMatchObject({
      legs: [{ kind: 'estimate', durationS: null, snapDistanceM: null }],
      geometry: null,
    });
  });

  it('marks the first stop as the start when origin is null', () => {
    const { legs } = estimateRoute(null, STOPS);

    expect(legs.map((leg) => leg.kind)).toEqual(['start', 'estimate', 'estimate']);
  });
});

describe('estimateNearestNeighbourRoute', () => {
  it('continues from the previous stop, not from the origin', () => {
    const stops = [17.98, 18.03, 18.01].map((lat) => ({ lat, lng: 99 }));

    expect(estimateNearestNeighbourRoute(ORIGIN, stops).order).toEqual([2, 1, 0]);
  });

  it('lists the legs in visiting order', () => {
    const route = estimateNearestNeighbourRoute({ lat: 17.99, lng: 99 }, STOPS);

    expect(getRoundedDistancesM(route)).toEqual([2224, 1112, 1112]);
  });

  it('starts at the first stop when origin is null', () => {
    expect(estimateNearestNeighbourRoute(null, STOPS).order).toEqual([0, 2, 1]);
  });

  it('keeps the order of stops with equal coordinates', () => {
    expect(estimateNearestNeighbourRoute(ORIGIN, [STOPS[0], STOPS[0]]).order).toEqual([0, 1]);
  });

  it('returns an empty route for no stops', () => {
    expect(estimateNearestNeighbourRoute(ORIGIN, [])).toEqual({
      order: [],
      legs: [],
      geometry: null,
    });
  });
});
