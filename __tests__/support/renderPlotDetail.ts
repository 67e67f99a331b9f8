import type { PlotOutline } from '@/dev/seeds/buildSeed';

import type { TestDeviceOptions } from './createTestDevice';
import { renderApp } from './renderApp';
import { pressButton, pressControl } from './userActions';

/** Launches the app with one plot, named Orchard, and opens it. */
export async function renderPlotDetail(plot: PlotOutline = {}, options: TestDeviceOptions = {}) {
  const device = await renderApp({ ...options, plots: [{ ...plot, name: 'Orchard' }] });
  if (plot.status === 'archived') await pressControl('checkbox', 'Archived');
  await pressButton(/^Orchard/);
  return device;
}
