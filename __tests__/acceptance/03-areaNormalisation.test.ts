import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { enterText, pressButton } from '../support/userActions';

it('displays 0 rai 0 ngan 450 wah as 1-0-50 and stores 1,800 m²', async () => {
  const device = await renderApp({ plots: [{ name: 'Orchard' }] });
  await pressButton(/^Orchard/);
  await pressButton('Edit');

  await enterText('Rai', '0');
  await enterText('Ngan', '0');
  await enterText('Square wah', '450');
  await pressButton('Save');

  expect(screen.getByText('1-0-50')).toBeVisible();
  expect(device.listRows('plots')).toMatchObject([{ areaSqM: 1800 }]);
});
