import type { PlotOutline } from '@/dev/seeds/buildSeed';

import type { TestDeviceOptions } from './createTestDevice';
import { renderApp } from './renderApp';
import { pressButton, pressControl } from './userActions';

export async function togglePlots(plots: PlotOutline[]) {
  for (const { name } of plots) await pressControl('checkbox', new RegExp(`^${name}`));
}

/** Launches the app with `plots` and compares all of them, in their order. */
export async function openComparison(plots: PlotOutline[], options?: TestDeviceOptions) {
  const device = await renderApp({ plots, ...options });
  await pressButton('Compare');
  await togglePlots(plots);
  await pressButton(`Compare ${plots.length} plots`);
  return device;
}
