import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { pressControl, selectOption } from '../support/userActions';

beforeEach(async () => {
  await renderApp({ plots: [{ name: 'Orchard', areaSqM: 3800 }] });
  // A tab mounts on its first visit, so this mounts Plans in English.
  await pressControl('tab', 'Plans');
  await pressControl('tab', 'Settings');
  await selectOption('Language', '日本語');
});

it('switches the open Settings screen to Japanese', () => {
  expect(screen.getByRole('heading', { name: '設定' })).toBeVisible();
  expect(screen.getByText('言語と地域')).toBeVisible();
});

it('switches the tabs to Japanese', () => {
  const [plotsTab, plansTab, settingsTab] = screen.getAllByRole('tab');

  expect(plotsTab).toHaveAccessibleName('土地');
  expect(plansTab).toHaveAccessibleName('プラン');
  expect(settingsTab).toHaveAccessibleName('設定');
});

it('switches the mounted Plots screen and its rows to Japanese', async () => {
  await pressControl('tab', '土地');

  expect(screen.getByRole('heading', { name: '土地' })).toBeVisible();
  expect(screen.getByText('クイック記録')).toBeVisible();
  expect(screen.getByText('2-1-50ライ')).toBeVisible();
});

it('switches the mounted Plans screen to Japanese', async () => {
  await pressControl('tab', 'プラン');

  expect(screen.getByRole('heading', { name: 'プラン' })).toBeVisible();
  expect(screen.getByText('見学プランを立てましょう')).toBeVisible();
});
