import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import type { PlotOutline } from '@/dev/seeds/buildSeed';

import { togglePlots } from '../../support/comparePlots';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

const PLOTS = ['Orchard', 'Paddy', 'Meadow', 'Ridge', 'Valley'].map((name) => ({ name }));
const ARCHIVED_PLOT = { name: 'Quarry', status: 'archived' } as const;

async function openPicker(plots: PlotOutline[]) {
  await renderApp({ plots });
  await pressButton('Compare');
}

it('leaves out archived plots', async () => {
  await openPicker([...PLOTS.slice(0, 2), ARCHIVED_PLOT]);

  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  expect(screen.queryByText('Quarry')).toBeNull();
});

it('explains that a comparison needs two plots', async () => {
  await openPicker([PLOTS[0], ARCHIVED_PLOT]);

  expect(screen.getByText('Nothing to compare yet')).toBeVisible();
});

it('disables the button while one plot is selected', async () => {
  await openPicker(PLOTS);

  await togglePlots([PLOTS[0], PLOTS[1], PLOTS[0]]);

  expect(screen.getByRole('button', { name: 'Choose 2 to 4 plots' })).toBeDisabled();
});

it('refuses a fifth plot with a message', async () => {
  await openPicker(PLOTS);

  await togglePlots(PLOTS);

  expect(screen.getByRole('checkbox', { name: /^Valley/ })).not.toBeChecked();
  expect(screen.getByText('You can compare up to 4 plots. Untick one first.')).toBeOnTheScreen();
});

it('dismisses the keyboard when a plot is ticked', async () => {
  await openPicker(PLOTS);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await togglePlots([PLOTS[0]]);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
