import { MutationObserver, QueryClientProvider } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';
import { renderSettings } from '../../support/renderSettings';
import { pressButton, pressControl, simulateEvent } from '../../support/userActions';

const PLOTS = [{ name: 'Orchard', photos: ['paddy-1', 'paddy-2'], deedScans: ['deed-page-1'] }];

/** Runs a write as any other feature does, and returns its status afterwards. */
async function runMutation(mutationFn = async () => {}) {
  const { client } = screen.UNSAFE_getByType(QueryClientProvider).props;
  const observer = new MutationObserver(client, { mutationFn });
  await simulateEvent(() => void observer.mutate());
  return observer.getCurrentResult().status;
}

it('shows the size of each kind of data', async () => {
  await renderSettings({ plots: PLOTS });

  expect(screen.getByText('Photos 200 KB')).toBeVisible();
  expect(screen.getByText('Deeds 100 KB')).toBeVisible();
  expect(screen.getByText(/^Notes [1-9]\d*\sKB$/)).toBeVisible();
});

it('measures again on return to Settings', async () => {
  const device = await renderSettings({ plots: PLOTS });
  await pressControl('tab', 'Plots');
  device.files.clear();

  await pressControl('tab', 'Settings');

  expect(screen.getByText('Photos 0 KB')).toBeVisible();
});

it('measures again after a write while Settings has the focus', async () => {
  const device = await renderSettings({ plots: PLOTS });

  await runMutation(async () => device.files.clear());

  expect(screen.getByText('Photos 0 KB')).toBeVisible();
});

it('does not scan while another screen has the focus', async () => {
  const device = await renderSettings();
  await pressControl('tab', 'Plots');
  const getDirectorySizeBytes = jest.spyOn(device.fileStore, 'getDirectorySizeBytes');

  await runMutation();

  expect(getDirectorySizeBytes).not.toHaveBeenCalled();
});

it('completes a write without waiting for the scan', async () => {
  const device = await renderSettings();
  jest.spyOn(device.fileStore, 'getDirectorySizeBytes').mockReturnValue(new Promise(() => {}));

  expect(await runMutation()).toBe('success');
});

it('measures again on Retry after a failed scan', async () => {
  const device = await renderApp({ plots: PLOTS });
  jest
    .spyOn(device.fileStore, 'getDirectorySizeBytes')
    .mockRejectedValueOnce(new Error('I/O error'));
  await pressControl('tab', 'Settings');

  await pressButton('Retry');

  expect(screen.getByText('Photos 200 KB')).toBeVisible();
});
