import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { enterText, pressButton } from '../support/userActions';

it('creates a draft with a Draft badge at the coordinates of the link', async () => {
  const device = await renderApp();

  await pressButton('Paste link');
  await enterText('Link or message', 'https://www.google.com/maps/@13.7563,100.5018,15z');
  await pressButton('Save');
  await pressButton('Back');

  expect(screen.getByText('Draft')).toBeVisible();
  expect(device.listRows('plots')).toMatchObject([
    { status: 'draft', lat: 13.7563, lng: 100.5018 },
  ]);
});
