import type { TestDeviceOptions } from './createTestDevice';
import { renderApp } from './renderApp';
import { pressControl } from './userActions';

/** Launches the app and opens the Settings tab. */
export async function renderSettings(options?: TestDeviceOptions) {
  const device = await renderApp(options);
  await pressControl('tab', 'Settings');
  return device;
}
