import { screen } from '@testing-library/react-native';

import { openComparison } from '../../support/comparePlots';
import { openAndDeletePlot, pressButton } from '../../support/userActions';

const ORCHARD = { name: 'Orchard', price: 4_250_000, areaSqM: 8000, visits: [{ rating: 3 }] };
const PADDY = { name: 'Paddy', price: 2_850_000, areaSqM: 3800, visits: [{ rating: 5 }] };

it.each([
  'Rating. Orchard, 3.0, 1 visit. Paddy, 5.0, 1 visit, Best',
  'Asking price. Orchard, ฿4,250,000. Paddy, ฿2,850,000, Best',
  'Per rai. Orchard, ฿850,000, Best. Paddy, ฿1,200,000',
  'Area. Orchard, 5-0-0 rai. Paddy, 2-1-50 rai',
])('has the row "%s"', async (expectedLabel) => {
  await openComparison([ORCHARD, PADDY]);

  expect(screen.getByLabelText(expectedLabel)).toBeVisible();
});

it('marks the nearest plot', async () => {
  await openComparison([
    { ...ORCHARD, lat: 19.5, lng: 99 },
    { ...PADDY, lat: 18.9, lng: 99 },
  ]);

  expect(screen.getByLabelText(/^Distance.*Paddy, 4.8 km, Best$/)).toBeVisible();
});

it('says that prices in different currencies are not ranked', async () => {
  await openComparison([ORCHARD, { ...PADDY, price: 90_000, currency: 'USD' }]);

  expect(screen.getByLabelText('Asking price. Orchard, ฿4,250,000. Paddy, $90,000')).toBeVisible();
  expect(screen.getByText('Prices in different currencies are not ranked.')).toBeVisible();
});

it('keeps a row that one plot has', async () => {
  await openComparison([ORCHARD, { ...PADDY, soil: 'clay' }]);

  expect(screen.getByLabelText('Soil. Orchard, Not set. Paddy, Clay')).toBeVisible();
});

it('leaves out a row that no plot has', async () => {
  await openComparison([ORCHARD, PADDY]);

  expect(screen.queryByText('Soil')).toBeNull();
});

it('prompts for details when no plot has any', async () => {
  await openComparison([{ name: 'Ridge' }, { name: 'Valley' }]);

  expect(screen.getByText(/^These plots have no details yet/)).toBeVisible();
});

it('names the plot above each value at large text sizes', async () => {
  await openComparison([ORCHARD, PADDY], { fontScale: 2 });

  expect(screen.getByLabelText(/^Area\./)).toHaveTextContent('AreaOrchard5-0-0 raiPaddy2-1-50 rai');
});

it('opens a plot from its column', async () => {
  await openComparison([ORCHARD, PADDY]);

  await pressButton('Paddy');

  expect(screen.getByRole('heading', { name: 'Paddy' })).toBeVisible();
});

it('removes the column of a deleted plot', async () => {
  await openComparison([ORCHARD, { name: 'Ridge' }, PADDY]);

  await openAndDeletePlot('Ridge');

  expect(screen.getByLabelText('Area. Orchard, 5-0-0 rai. Paddy, 2-1-50 rai')).toBeVisible();
});

it('shows a message when only one plot remains', async () => {
  await openComparison([ORCHARD, PADDY]);

  await openAndDeletePlot('Paddy');

  expect(screen.getByText('Nothing left to compare')).toBeVisible();
});

it('removes a deleted plot from the selection of the picker', async () => {
  await openComparison([ORCHARD, { name: 'Ridge' }, PADDY]);
  await openAndDeletePlot('Ridge');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Compare 2 plots' })).toBeEnabled();
});
