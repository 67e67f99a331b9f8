import { screen } from '@testing-library/react-native';

import { SHORT_LINK } from '../support/links';
import { renderApp } from '../support/renderApp';
import { enterText, pressButton, simulateEvent } from '../support/userActions';

async function saveShortLinkOffline() {
  const device = await renderApp({ network: 'offline' });
  await pressButton('Paste link');
  await enterText('Link or message', SHORT_LINK);
  await pressButton('Save');
  return device;
}

it('saves a short link offline as a draft without coordinates', async () => {
  const device = await saveShortLinkOffline();

  expect(screen.getByText('Waiting for a connection')).toBeVisible();
  expect(device.listRows('plots')).toMatchObject([
    { status: 'draft', lat: null, lng: null, sourceLink: SHORT_LINK },
  ]);
});

it('shows the location when the draft is reopened online', async () => {
  const device = await saveShortLinkOffline();
  jest
    .spyOn(device.linkResolver, 'resolve')
    .mockResolvedValue('https://www.google.com/maps?q=13.7563,100.5018');
  await pressButton('Back');

  await simulateEvent(() => device.setConditions({ network: 'online' }));
  await pressButton(/^Untitled plot, Draft/);

  expect(screen.getByText('13.75630, 100.50180')).toBeVisible();
});
