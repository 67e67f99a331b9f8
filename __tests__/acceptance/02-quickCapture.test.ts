import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

it('creates an untitled plot with coordinates, 2 photos and one visit', async () => {
  await renderApp();

  await pressButton('Quick capture');
  await pressButton('Take another');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Untitled plot' })).toBeVisible();
  expect(screen.getByText('18.88712, 98.95645 · ±6 m')).toBeVisible();
  expect(screen.getAllByRole('button', { name: /^Photo \d/ })).toHaveLength(2);
  expect(screen.getAllByRole('button', { name: /^6 Jan 2570/ })).toHaveLength(1);
});
