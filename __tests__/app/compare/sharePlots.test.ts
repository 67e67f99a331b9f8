import { screen } from '@testing-library/react-native';

import type { PlotOutline } from '@/dev/seeds/buildSeed';

import { openComparison } from '../../support/comparePlots';
import { renderApp } from '../../support/renderApp';
import { enterText, pressButton } from '../../support/userActions';

const PADDY: PlotOutline = {
  name: 'Paddy',
  lat: 18.91342,
  lng: 98.9441,
  areaSqM: 3800,
  price: 2_850_000,
  notes: 'Would accept less',
  contactName: 'Owner',
  contactPhone: '081-000-0000',
  deedScans: ['deedPage1'],
  visits: [{ rating: 5, thoughts: 'Quiet' }, { rating: 4 }],
};
const PADDY_TEXT = `Paddy
Area: 2-1-50 rai
Asking price: ฿2,850,000
Rated 4.5 out of 5
https://www.google.com/maps/search/?api=1&query=18.913420,98.944100`;

async function openPlotMenu() {
  const device = await renderApp({ plots: [PADDY] });
  await pressButton(/^Paddy/);
  await pressButton('More actions');
  return { device, shareText: jest.spyOn(device.systemActions, 'shareText') };
}

it('shares only the name, area, price, rating and map link of a plot', async () => {
  const { shareText } = await openPlotMenu();

  await pressButton('Share');

  expect(shareText).toHaveBeenCalledWith(PADDY_TEXT);
});

it('shares a comparison as one paragraph for each plot', async () => {
  const device = await openComparison([PADDY, { name: 'Ridge' }]);
  const shareText = jest.spyOn(device.systemActions, 'shareText');

  await pressButton('Share');

  expect(shareText).toHaveBeenCalledWith(`${PADDY_TEXT}\n\nRidge`);
});

it('reads the location, area and price of a shared plot back in Paste link', async () => {
  const { device, shareText } = await openPlotMenu();
  await pressButton('Share');
  await pressButton('Back');

  await pressButton('Paste link');
  await enterText('Link or message', shareText.mock.calls[0][0]);
  await pressButton('Save');

  expect(device.listRows('plots')[1]).toMatchObject({
    lat: 18.91342,
    lng: 98.9441,
    areaSqM: 3800,
    price: 2_850_000,
  });
});

it('reports a share sheet that fails to open', async () => {
  const { shareText } = await openPlotMenu();
  shareText.mockRejectedValue(new Error('No activity handles the intent'));

  await pressButton('Share');

  expect(screen.getByText('Could not share. Please try again.')).toBeOnTheScreen();
});
