import recordedInstances from '@/__tests__/fixtures/route-matrices.json';
import {
  generateDurationMatrix,
  MATRIX_KINDS,
} from '@/__tests__/support/routing/generateDurationMatrix';
import {
  getOptimisedDurationS,
  listGeneratedInstances,
  measureExcess,
} from '@/__tests__/support/routing/routeQuality';
import { optimiseStopOrder } from '@/core/routing/optimiseStopOrder';

const SIZES = Array.from({ length: 26 }, (_, index) => index + 1);

it.each(SIZES)('visits each of %i indexes once, starting with the origin', (size) => {
  const durationsS = generateDurationMatrix('uniform', size, size);

  const [firstIndex, ...otherIndexes] = optimiseStopOrder(durationsS);

  expect([firstIndex, ...otherIndexes.sort((a, b) => a - b)]).toEqual([...durationsS.keys()]);
});

it('reads a row as the departure and a column as the arrival', () => {
  const durationsS = [
    [0, 10, 10],
    [10, 0, 90],
    [10, 20, 0],
  ];

  expect(optimiseStopOrder(durationsS)).toEqual([0, 2, 1]);
});

it('does not count a return to the origin', () => {
  const durationsS = [
    [0, 20, 10],
    [900, 0, 10],
    [1, 10, 0],
  ];

  expect(optimiseStopOrder(durationsS)).toEqual([0, 2, 1]);
});

it('keeps the given order when no other order is shorter', () => {
  const durationsS = Array(5).fill(Array(5).fill(0));

  expect(optimiseStopOrder(durationsS)).toEqual([0, 1, 2, 3, 4]);
});

it('returns the same order on every call when many orders are equally short', () => {
  const durationsS = generateDurationMatrix('uniform', 26, 1).map((row) =>
    row.map((durationS) => durationS % 5),
  );

  expect(optimiseStopOrder(durationsS)).toEqual(optimiseStopOrder(durationsS));
});

it.each([
  ['real road', recordedInstances],
  ...MATRIX_KINDS.map((kind) => [kind, listGeneratedInstances(kind)]),
])(
  'is within 0.3 percent of the optimum on average and 3 at worst on %s matrices',
  (_kind, instances) => {
    const { meanPercent, worstPercent } = measureExcess(instances, getOptimisedDurationS);

    expect(meanPercent).toBeLessThanOrEqual(0.3);
    expect(worstPercent).toBeLessThanOrEqual(3);
  },
);
