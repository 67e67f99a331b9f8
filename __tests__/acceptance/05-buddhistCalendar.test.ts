import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

it('shows a visit of 2025-03-01 in the year 2568 when the region is Thailand', async () => {
  await renderApp({
    locale: 'en-TH',
    plots: [{ name: 'Orchard', visits: [{ visitedAt: '2025-03-01T10:00:00+07:00' }] }],
  });
  await pressButton(/^Orchard/);

  await pressButton(/^1 Mar 2568/);

  expect(screen.getByText('1 March 2568')).toBeVisible();
});
