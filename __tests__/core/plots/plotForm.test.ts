import { getPlotValues, parsePlotValues } from '@/core/plots/plotForm';

import { createPlotFixture } from '../../support/createPlotFixture';

function editPlot(plotFields, edits, settingsOverrides = {}) {
  const settings = { language: 'en', unitSystem: 'thai', ...settingsOverrides } as const;
  const plot = createPlotFixture(plotFields);
  return parsePlotValues({ ...getPlotValues(plot, settings), ...edits }, plot, settings);
}

it('keeps the stored area exactly when its fields are untouched', () => {
  const area = { areaSqM: 4046.8564224, areaEntry: { unitSystem: 'imperial', parts: [1] } };

  expect(editPlot(area, { name: 'Meadow' }).changes).toMatchObject(area);
});

it('clears the area when its fields are emptied', () => {
  expect(editPlot({ areaSqM: 1600 }, { areaTexts: ['', '', ''] }).changes?.areaSqM).toBeNull();
});

it.each([
  ['total', '2.85M'],
  ['rai', '1,200,000'],
  ['squareWah', '3000'],
])('stores the total when the price basis is %s', (priceBasis, priceText) => {
  expect(editPlot({ areaSqM: 3800 }, { priceBasis, priceText }).changes?.price).toBe(2_850_000);
});

it('keeps an untouched price with decimals in Russian', () => {
  expect(editPlot({ price: 1_234_567.5 }, {}, { language: 'ru' }).changes?.price).toBe(1_234_567.5);
});

it.each([
  ['invalid', { priceText: '2-3M' }],
  ['currencyMismatch', { priceText: '$30,000' }],
  ['missingArea', { priceText: '500,000', priceBasis: 'rai' }],
])('refuses to save a price with the error %s', (expectedError, edits) => {
  expect(editPlot({}, edits)).toMatchObject({
    priceField: { error: expectedError },
    changes: null,
  });
});

it('writes no position unless the pin was moved', () => {
  expect(editPlot({ lat: 18, lng: 99 }, { name: 'Meadow' }).changes).not.toHaveProperty('lat');
});

it('clears the accuracy when the pin was moved', () => {
  const { changes } = editPlot({ lat: 18, lng: 99, accuracyM: 6 }, { pin: { lat: 19, lng: 98 } });

  expect(changes).toMatchObject({ lat: 19, lng: 98, accuracyM: null });
});

it('stores a blank name as null', () => {
  expect(editPlot({ name: 'Meadow' }, { name: ' \n ' }).changes?.name).toBeNull();
});

it('writes no name unless it was edited', () => {
  expect(editPlot({}, { notes: 'Call the owner' }).changes).not.toHaveProperty('name');
});
