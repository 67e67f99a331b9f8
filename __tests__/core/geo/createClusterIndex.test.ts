import { createClusterIndex } from '@/core/geo/createClusterIndex';
import { generatePlots } from '@/dev/seeds/generatePlots';

const SIZE = { width: 390, height: 500 };
const CENTRE = { lat: 18.8, lng: 99 };
const NEIGHBOUR = { lat: 18.8, lng: 99.003 };

function getClusters(items, spanDegrees) {
  return createClusterIndex(items).getClusters(
    { ...CENTRE, latDelta: spanDegrees, lngDelta: spanDegrees },
    SIZE,
  );
}

function listClusterItems(items, spanDegrees) {
  return getClusters(items, spanDegrees).map(({ listItems }) => listItems());
}

it('merges neighbours in a wide view', () => {
  expect(listClusterItems([CENTRE, NEIGHBOUR], 1)).toEqual([[CENTRE, NEIGHBOUR]]);
});

it('separates neighbours in a close view', () => {
  expect(listClusterItems([CENTRE, NEIGHBOUR], 0.01)).toEqual([[CENTRE], [NEIGHBOUR]]);
});

it('lists every item at one position at the maximum zoom', () => {
  const items = Array(15).fill(CENTRE);

  expect(listClusterItems(items, 0.00001)).toEqual([items]);
});

it('omits the items outside the view', () => {
  expect(listClusterItems([CENTRE, { lat: 13.7, lng: 100.5 }], 1)).toEqual([[CENTRE]]);
});

it('counts each of 2,000 items once', () => {
  const clusters = getClusters(generatePlots(2000, 0), 1.5);

  expect(clusters.reduce((sum, { itemCount }) => sum + itemCount, 0)).toBe(2000);
});

it.each([1.5, 0.75, 0.5, 0.37, 0.18, 0.05])(
  'returns at most 100 clusters of 2,000 items at a span of %d°',
  (spanDegrees) => {
    expect(getClusters(generatePlots(2000, 0), spanDegrees).length).toBeLessThanOrEqual(100);
  },
);
