import { sortPlots } from '@/core/plots/sortPlots';

import { createPlotFixture } from '../../support/createPlotFixture';

function getSortedIds(sortOrder, plots) {
  const options = { sortOrder, currency: 'THB', position: { lat: 18, lng: 99 } };
  return sortPlots(plots.map(createPlotFixture), options).map((plot) => plot.id);
}

it('puts the newest plot first', () => {
  const plots = [
    { id: 'old', createdAt: '2025-01-01T00:00:00.000Z' },
    { id: 'new', createdAt: '2026-01-01T00:00:00.000Z' },
  ];

  expect(getSortedIds('newest', plots)).toEqual(['new', 'old']);
});

it('puts the best rating first and an unrated plot last', () => {
  const plots = [
    { id: 'unrated' },
    { id: 'low', averageRating: 2 },
    { id: 'high', averageRating: 4.5 },
  ];

  expect(getSortedIds('rating', plots)).toEqual(['high', 'low', 'unrated']);
});

it("sorts prices within each currency, with the user's own first and no price last", () => {
  const plots = [
    { id: 'none' },
    { id: 'usd', price: 1, currency: 'USD' },
    { id: 'thb-high', price: 900 },
    { id: 'jpy', price: 500, currency: 'JPY' },
    { id: 'thb-low', price: 100 },
  ];

  expect(getSortedIds('price', plots)).toEqual(['thb-low', 'thb-high', 'jpy', 'usd', 'none']);
});

it('puts the lowest price per area first and a plot without an area last', () => {
  const plots = [
    { id: 'no-area', price: 1 },
    { id: 'small', price: 100, areaSqM: 10 },
    { id: 'large', price: 500, areaSqM: 1000 },
  ];

  expect(getSortedIds('pricePerArea', plots)).toEqual(['large', 'small', 'no-area']);
});

it('puts the nearest plot first and a plot without a location last', () => {
  const plots = [{ id: 'none' }, { id: 'far', lat: 19, lng: 99 }, { id: 'near', lat: 18, lng: 99 }];

  expect(getSortedIds('distance', plots)).toEqual(['near', 'far', 'none']);
});
