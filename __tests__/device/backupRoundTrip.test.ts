import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { unzipSync } from 'fflate';

import { BACKUP_SETTINGS, TASK_OPTIONS } from '@/__tests__/support/backup/backupHarness';
import {
  editDocument,
  readBackupFixture,
  readDocument,
} from '@/__tests__/support/backup/editArchive';
import { createTestDevice } from '@/__tests__/support/createTestDevice';
import { filePicker } from '@/device/filePicker';
import { createFileStore } from '@/device/fileStore';
import { createServices } from '@/services/createServices';

jest.mock('expo-document-picker');

// The long note makes Expo's `TextDecoder` receive characters that are split between chunks.
const PICKED_ARCHIVE = editDocument(readBackupFixture(), ({ records }) => {
  records.plots[0].notes = Array.from({ length: 30_000 }, (_, index) => `ที่ดิน${index}`).join('🌾');
});

let createdArchive;

beforeAll(async () => {
  const pickedFile = new File('file:///mock/picked/backup.zip');
  pickedFile.create({ intermediates: true });
  pickedFile.write(PICKED_ARCHIVE);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: pickedFile.uri }] });
  const { backupService } = await createServices({
    ...(await createTestDevice()),
    fileStore: createFileStore('diary'),
    filePicker,
  });

  const preview = await backupService.pickBackup(TASK_OPTIONS);
  await backupService.restoreBackup(preview.uri, TASK_OPTIONS);
  const backup = await backupService.createBackup(BACKUP_SETTINGS, TASK_OPTIONS);
  createdArchive = new File(backup.uri).bytesSync();
});

it('keeps every record through a restore and a backup with the real adapters', () => {
  expect(readDocument(createdArchive).records).toMatchObject(readDocument(PICKED_ARCHIVE).records);
});

it('keeps every image through a restore and a backup with the real adapters', () => {
  const options = { filter: ({ name }) => name.endsWith('.jpg') };

  expect(unzipSync(createdArchive, options)).toEqual(unzipSync(PICKED_ARCHIVE, options));
});
