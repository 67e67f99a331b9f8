import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

it('shows 3.7 after a visit rated 4 joins visits rated 5 and 2', async () => {
  await renderApp({ plots: [{ name: 'Orchard', visits: [{ rating: 5 }, { rating: 2 }] }] });
  await pressButton(/^Orchard/);

  await pressButton('Add visit');
  await pressButton('4 stars');
  await pressButton('Save');

  expect(screen.getByText('3.7')).toBeVisible();
});
