import { screen } from '@testing-library/react-native';

import { createPlanSeed } from './planFixtures';
import { createTestDevice, type TestDevice, type TestDeviceOptions } from '../createTestDevice';
import { launchApp } from '../renderApp';
import { advanceTime, pressButton, pressControl } from '../userActions';

/** Longer than a normal fix plus the refresh debounce. */
const REFRESH_DURATION_MS = 1500;

export function createPlanDevice(options?: TestDeviceOptions) {
  return createTestDevice({ seed: createPlanSeed(), ...options });
}

export function waitForRefresh() {
  return advanceTime(REFRESH_DURATION_MS);
}

export async function launchOnPlansTab(device: TestDevice) {
  await launchApp(device);
  await pressControl('tab', 'Plans');
}

export async function launchOnPlan(device: TestDevice) {
  await launchOnPlansTab(device);
  await pressButton(/^Plan A/);
  await waitForRefresh();
}

/** Returns the screen-reader label of each numbered stop, from the top. */
export function listStopLabels(): string[] {
  const rows = screen.queryAllByRole('button', { name: /^Stop \d+,/ });
  return rows.map(({ props }) => props.accessibilityLabel);
}

export function listStopNames() {
  return listStopLabels().map((label) => label.split(', ')[1]);
}
