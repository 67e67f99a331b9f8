import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createSmallSeed } from '@/__tests__/support/backup/createSmallSeed';
import { renderApp, restartApp } from '@/__tests__/support/renderApp';
import { suspendCall } from '@/__tests__/support/suspendCall';
import {
  advanceTime,
  pressButton,
  pressControl,
  simulateEvent,
} from '@/__tests__/support/userActions';

let device;

function listArchivePaths() {
  return device.listFilePaths().filter((filePath) => filePath.endsWith('.zip'));
}

beforeEach(async () => {
  device = await renderApp({ seed: createSmallSeed() });
  jest.spyOn(device.systemActions, 'shareZipFile');
  await pressControl('tab', 'Settings');
});

afterEach(() => jest.restoreAllMocks());

it('shows what the backup holds before it shares anything', async () => {
  await pressButton('Save a backup, None yet');

  expect(screen.getByLabelText('2 deed pages')).toBeOnTheScreen();
  expect(device.systemActions.shareZipFile).not.toHaveBeenCalled();
});

it('passes the archive to the share sheet', async () => {
  await pressButton(/^Save a backup/);
  await pressButton('Save or send');

  expect(device.systemActions.shareZipFile).toHaveBeenCalledWith(
    expect.stringMatching(/\/land-plot-diary-2027-01-06-\d{6}\.zip$/),
  );
});

it('shows the date of the last backup after a restart', async () => {
  await pressButton(/^Save a backup/);
  await pressButton('Save or send');
  await restartApp(device);
  await pressControl('tab', 'Settings');

  expect(screen.getByLabelText('Save a backup, 6 Jan 2570')).toBeOnTheScreen();
});

it('keeps the shared archive until the next launch', async () => {
  await pressButton(/^Save a backup/);
  await pressButton('Save or send');
  expect(listArchivePaths()).toHaveLength(1);

  await restartApp(device);
  await advanceTime(6000);

  expect(listArchivePaths()).toEqual([]);
});

it('discards a backup that is not shared', async () => {
  await pressButton(/^Save a backup/);
  await pressButton('Cancel');

  expect(screen.getByLabelText('Save a backup, None yet')).toBeOnTheScreen();
  expect(listArchivePaths()).toEqual([]);
});

it('offers the archive again after the share sheet fails', async () => {
  device.systemActions.shareZipFile.mockRejectedValueOnce(new Error('no activity'));
  await pressButton(/^Save a backup/);
  await pressButton('Save or send');
  expect(screen.getByText('Could not save the backup')).toBeOnTheScreen();

  await pressButton('Close');

  expect(screen.getByText('Your backup is ready')).toBeOnTheScreen();
});

it('says that a missing photo was left out', async () => {
  device.files.delete('photos/plot-1-photo-1.jpg');
  await pressButton(/^Save a backup/);

  expect(screen.getByText(/^1 photo or deed page is missing/)).toBeOnTheScreen();
});

it('says how much space to free', async () => {
  device.fileStore.getFreeSpaceBytes = () => 5e6;
  await pressButton(/^Save a backup/);

  expect(screen.getByText(/Free about 15 MB and try again/)).toBeOnTheScreen();
});

it('holds a wake lock until the archive is written', async () => {
  const releaseWakeLock = jest.fn();
  device.systemActions.acquireWakeLock = () => releaseWakeLock;
  const resumeBackup = suspendCall(device.fileStore, 'openReader', 2);
  await pressButton(/^Save a backup/);
  expect(releaseWakeLock).not.toHaveBeenCalled();

  await simulateEvent(resumeBackup);

  expect(releaseWakeLock).toHaveBeenCalledTimes(1);
});

describe('while it runs', () => {
  let resumeBackup;

  function pressHardwareBack() {
    return simulateEvent(BackHandler.addEventListener.mock.lastCall[1]);
  }

  beforeEach(async () => {
    jest.spyOn(BackHandler, 'addEventListener');
    resumeBackup = suspendCall(device.fileStore, 'openReader', 2);
    await pressButton(/^Save a backup/);
  });

  it('shows the progress', () => {
    expect(screen.getByText('50%')).toBeOnTheScreen();
  });

  it('closes without an error or an archive on Cancel', async () => {
    await pressButton('Cancel');
    await simulateEvent(resumeBackup);

    expect(screen.queryByText(/Making your backup|backup is ready|Could not/)).toBeNull();
    expect(listArchivePaths()).toEqual([]);
  });

  it('continues after the back button and Keep going', async () => {
    await pressHardwareBack();
    await pressButton('Keep going');
    await simulateEvent(resumeBackup);

    expect(screen.getByText('Your backup is ready')).toBeOnTheScreen();
  });

  it('cancels after the back button and Stop', async () => {
    await pressHardwareBack();
    await pressButton('Stop');
    await simulateEvent(resumeBackup);

    expect(listArchivePaths()).toEqual([]);
  });
});
