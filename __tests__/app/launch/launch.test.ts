import { screen } from '@testing-library/react-native';

import { createTestDevice } from '../../support/createTestDevice';
import { launchApp } from '../../support/renderApp';
import { advanceTime, pressButton } from '../../support/userActions';

function createDeviceWithPlot() {
  return createTestDevice({ plots: [{ name: 'Orchard', photos: ['paddy1'] }] });
}

it('opens the diary on Retry after the database failed to open', async () => {
  const device = await createDeviceWithPlot();
  jest.spyOn(device, 'openSqlConnection').mockRejectedValueOnce(new Error('disk I/O error'));
  await launchApp(device);
  expect(screen.getByText('Could not open your diary')).toBeVisible();

  await pressButton('Retry');

  expect(screen.getByText('Orchard')).toBeVisible();
});

it('asks for an update, and keeps the rows, when the database is from a newer version', async () => {
  const device = await createDeviceWithPlot();
  device.engine.exec('PRAGMA user_version = 999');

  await launchApp(device);

  expect(screen.getByText(/Update the app to open it/)).toBeVisible();
  expect(device.listRows('plots')).toHaveLength(1);
});

it('offers Retry when the list cannot be read', async () => {
  const device = await createDeviceWithPlot();
  device.engine.exec('ALTER TABLE visits RENAME TO unavailable');
  await launchApp(device);
  device.engine.exec('ALTER TABLE unavailable RENAME TO visits');

  await pressButton('Retry');

  expect(screen.getByText('Orchard')).toBeVisible();
});

it('recovers from a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const device = await createDeviceWithPlot();
  const getUri = jest.spyOn(device.fileStore, 'getUri').mockImplementation(() => {
    throw new Error('injected render error');
  });
  await launchApp(device);
  expect(screen.getByText('Something went wrong')).toBeVisible();

  getUri.mockRestore();
  await pressButton('Retry');

  expect(screen.getByText('Orchard')).toBeVisible();
});

it('scans no directory before the first row', async () => {
  const device = await createDeviceWithPlot();
  const listFiles = jest.spyOn(device.fileStore, 'listFiles');

  await launchApp(device);

  expect(screen.getByText('Orchard')).toBeVisible();
  expect(listFiles).not.toHaveBeenCalled();
});

it('deletes orphan and temporary files soon after the launch', async () => {
  const device = await createTestDevice();
  await device.fileStore.openWriter('photos/orphan.jpg');
  await device.fileStore.openTemporaryWriter('backup.zip');
  jest.advanceTimersByTime(1000);

  await launchApp(device);
  await advanceTime(10_000);

  expect(device.listFilePaths()).toEqual([]);
});
