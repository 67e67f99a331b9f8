import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

it('shows the empty state and the quick-capture button on a fresh install', async () => {
  await renderApp();

  expect(screen.getByText('Standing on a plot?')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Quick capture' })).toBeVisible();
});
