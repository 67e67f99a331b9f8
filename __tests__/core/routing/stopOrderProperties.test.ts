import { array, assert, double, integer, option, property, record } from 'fast-check';

import { estimateNearestNeighbourRoute } from '@/core/routing/estimateRoute';
import { getPathDurationS } from '@/core/routing/getPathDurationS';
import { optimiseStopOrder } from '@/core/routing/optimiseStopOrder';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 50 };

/** An asymmetric matrix for the origin and up to 25 stops. */
const anyDurationMatrix = integer({ min: 1, max: 26 }).chain((size) => {
  const length = { minLength: size, maxLength: size };
  return array(array(integer({ min: 0, max: 10_000 }), length), length);
});
const anyCoordinates = record({
  lat: double({ min: -90, max: 90, noNaN: true }),
  lng: double({ min: -180, max: 180, noNaN: true }),
});
const anyStops = array(anyCoordinates, { maxLength: 25, size: 'max' });

function sortIndexes(indexes: number[]) {
  return [...indexes].sort((left, right) => left - right);
}

it('optimises to the origin followed by every stop once', () => {
  assert(
    property(anyDurationMatrix, (durationsS) => {
      const [originIndex, ...stopIndexes] = optimiseStopOrder(durationsS);
      expect([originIndex, ...sortIndexes(stopIndexes)]).toEqual([...durationsS.keys()]);
    }),
    PROPERTY_OPTIONS,
  );
});

it('never optimises to a longer drive than the given order', () => {
  assert(
    property(anyDurationMatrix, (durationsS) => {
      expect(getPathDurationS(durationsS, optimiseStopOrder(durationsS))).toBeLessThanOrEqual(
        getPathDurationS(durationsS, [...durationsS.keys()]),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

it('estimates an order that has every stop once', () => {
  assert(
    property(option(anyCoordinates), anyStops, (origin, stops) => {
      const { order } = estimateNearestNeighbourRoute(origin, stops);
      expect(sortIndexes(order)).toEqual([...stops.keys()]);
    }),
    PROPERTY_OPTIONS,
  );
});
