import { screen } from '@testing-library/react-native';

import { getDiaryState, setPickedFile } from '@/__tests__/support/backup/backupHarness';
import {
  addEntry,
  editDocument,
  flipEntryByte,
  readBackupFixture,
  readDocument,
  setDeclaredSize,
} from '@/__tests__/support/backup/editArchive';
import { suspendCall } from '@/__tests__/support/suspendCall';
import { pressButton, pressControl, simulateEvent } from '@/__tests__/support/userActions';
import { StorageFullError } from '@/core/storage/StorageFullError';
import { createI18n } from '@/locales/createI18n';

import { renderSettings } from '../../support/renderSettings';

const ARCHIVE = readBackupFixture();
const LOCAL_PLOTS = [{ name: 'Local plot' }];

function pickArchive(device, archive = ARCHIVE) {
  setPickedFile(device, archive);
  return pressButton('Restore from a backup');
}

it('shows what the file holds before it adds anything', async () => {
  const device = await renderSettings({ plots: LOCAL_PLOTS });
  await pickArchive(device);

  expect(screen.getByLabelText('3 plots, 3 new')).toBeOnTheScreen();
  expect(device.listRows('plots')).toHaveLength(1);
});

it('lists the restored plots', async () => {
  await pickArchive(await renderSettings({ plots: LOCAL_PLOTS }));
  await pressButton('Restore');
  await pressButton('Done');
  await pressControl('tab', 'Plots');

  expect(screen.getByText('นาขั้นบันได แม่ริม')).toBeOnTheScreen();
});

it('applies the settings to an empty diary', async () => {
  const device = await renderSettings();
  await pickArchive(device);
  await pressButton('Restore');

  expect(JSON.parse(await device.settingsStore.readSettings())).toMatchObject({
    language: 'th',
    unitSystem: 'metric',
  });
});

it('shows the result in the restored language', async () => {
  await pickArchive(await renderSettings());
  await pressButton('Restore');

  expect(screen.getByText(createI18n('th').t('backup.restoredTitle'))).toBeOnTheScreen();
});

it('keeps the settings of a diary that has plots', async () => {
  const device = await renderSettings({ plots: LOCAL_PLOTS });
  const initialSettings = await device.settingsStore.readSettings();
  await pickArchive(device);
  await pressButton('Restore');

  expect(await device.settingsStore.readSettings()).toBe(initialSettings);
});

it('says that a second restore has nothing to add', async () => {
  const device = await renderSettings({ plots: LOCAL_PLOTS });
  await pickArchive(device);
  await pressButton('Restore');
  await pressButton('Done');
  await pickArchive(device);

  expect(screen.getByText('Nothing new to restore')).toBeOnTheScreen();
});

it('shows no dialog when no file is picked', async () => {
  await renderSettings({ plots: LOCAL_PLOTS });
  await pressButton('Restore from a backup');

  expect(screen.queryByText(/Opening the backup|Could not restore/)).toBeNull();
});

it('leaves the diary and the disk unchanged when the restore is cancelled', async () => {
  const device = await renderSettings({ plots: LOCAL_PLOTS });
  const initialState = getDiaryState(device);
  const resumeRestore = suspendCall(device.fileStore, 'importFile', 2);
  await pickArchive(device);
  await pressButton('Restore');

  await pressButton('Cancel');
  await simulateEvent(resumeRestore);
  expect(screen.getByText('Restore this backup?')).toBeOnTheScreen();
  await pressButton('Cancel');

  expect(getDiaryState(device)).toEqual(initialState);
});

it('holds a wake lock until the restore ends', async () => {
  const device = await renderSettings({ plots: LOCAL_PLOTS });
  await pickArchive(device);
  const releaseWakeLock = jest.fn();
  device.systemActions.acquireWakeLock = () => releaseWakeLock;
  const resumeRestore = suspendCall(device.fileStore, 'importFile', 2);
  await pressButton('Restore');
  expect(releaseWakeLock).not.toHaveBeenCalled();

  await simulateEvent(resumeRestore);

  expect(releaseWakeLock).toHaveBeenCalledTimes(1);
});

it.each([
  [/is not a Land Plot Diary backup/, () => new Uint8Array(100)],
  [/is incomplete/, () => ARCHIVE.slice(0, -100)],
  [/is damaged/, () => flipEntryByte(ARCHIVE, 'diary.json')],
  [/newer version of the app/, () => editDocument(ARCHIVE, (document) => (document.version = 2))],
  [/outside the backup’s own folders/, () => addEntry(ARCHIVE, '../a.jpg')],
  [
    /up to 100 GB of photos and deed pages, and 64 MB of notes/,
    () => setDeclaredSize(ARCHIVE, 'diary.json', 1e9),
  ],
])('names the cause of a refusal: %s', async (expectedMessage, createBytes) => {
  await pickArchive(await renderSettings({ plots: LOCAL_PLOTS }), createBytes());

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('reports a damaged photo that it finds while restoring', async () => {
  const { filePath } = readDocument(ARCHIVE).records.photos[1];
  await pickArchive(await renderSettings({ plots: LOCAL_PLOTS }), flipEntryByte(ARCHIVE, filePath));
  await pressButton('Restore');

  expect(screen.getByText(/This backup is damaged/)).toBeOnTheScreen();
});

it('reports that the picked file does not fit on the phone', async () => {
  const device = await renderSettings({ plots: LOCAL_PLOTS });
  device.filePicker.pickFile = () => Promise.reject(new StorageFullError());
  await pressButton('Restore from a backup');

  expect(screen.getByText(/not enough space on this phone/)).toBeOnTheScreen();
});
