import { findBestValues } from '@/core/compare/comparePlots';
import { createPlot, type PlotSummary } from '@/core/plots/plot';
import type { SortOrder } from '@/core/settings/settings';

const POSITION = { lat: 18, lng: 99 };
const EMPTY_PLOT = {
  ...createPlot({ id: 'plot', status: 'active', currency: 'THB', createdAt: '2025-03-01' }),
  averageRating: null,
  visitCount: 0,
  thumbnailPath: null,
};

type ValueOutline = Partial<PlotSummary> & { text: string | null };

function findBestIndexes(sortOrder: SortOrder, outlines: ValueOutline[]) {
  const values = outlines.map(({ text, ...fields }) => ({
    text,
    plot: { ...EMPTY_PLOT, ...fields },
  }));
  return findBestValues(values, sortOrder, POSITION).map((bestValue) =>
    values.findIndex((value) => value === bestValue),
  );
}

function createPriceValue(price: number | null, currency = 'THB') {
  return { price, currency, areaSqM: 1600, text: price === null ? null : `${currency} ${price}` };
}

it.each([
  ['the lowest price', [300, 100, 200], [1]],
  ['a price of zero', [100, 0], [1]],
  ['every plot of a tie', [100, 200, 100], [0, 2]],
  ['the lowest of the known prices', [null, 200, 100], [2]],
  ['nothing when all prices are equal', [100, 100, null], []],
  ['nothing when only one plot has a price', [100, null], []],
  ['nothing when no plot has a price', [null, null], []],
])('marks %s', (_description, prices, expectedIndexes) => {
  const values = prices.map((price) => createPriceValue(price));

  expect(findBestIndexes('price', values)).toEqual(expectedIndexes);
});

it.each(['price', 'pricePerArea'] as const)('does not rank %s across currencies', (sortOrder) => {
  const values = [createPriceValue(100), createPriceValue(200), createPriceValue(5, 'USD')];

  expect(findBestIndexes(sortOrder, values)).toEqual([]);
});

it('ignores the currency of a plot without a price', () => {
  const values = [createPriceValue(null, 'USD'), createPriceValue(200), createPriceValue(100)];

  expect(findBestIndexes('price', values)).toEqual([2]);
});

it('marks the highest rating across currencies', () => {
  const values = [
    { ...createPriceValue(100), averageRating: 3.7, text: '3.7' },
    { ...createPriceValue(5, 'USD'), averageRating: 4.5, text: '4.5' },
  ];

  expect(findBestIndexes('rating', values)).toEqual([1]);
});

it('treats distances that are displayed alike as a tie', () => {
  const values = [
    { lat: 18.161, lng: 99, text: '18 km' },
    { lat: 18.163, lng: 99, text: '18 km' },
    { lat: 19, lng: 99, text: '111 km' },
  ];

  expect(findBestIndexes('distance', values)).toEqual([0, 1]);
});
