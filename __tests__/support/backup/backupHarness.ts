import { createHash } from 'node:crypto';

import type { Settings } from '@/core/settings/settings';
import { writeWholeFile } from '@/dev/fakes/writeWholeFile';

import type { TestDevice, TestDeviceOptions } from '../createTestDevice';
import { createTestServices } from '../createTestServices';

const DIARY_TABLES = ['plots', 'visits', 'photos', 'deedScans', 'plans', 'planStops'];

type TestServices = Awaited<ReturnType<typeof createTestServices>>;

export const BACKUP_SETTINGS: Settings = {
  language: 'en',
  region: 'JP',
  currency: 'JPY',
  unitSystem: 'tsubo',
  calendar: 'gregorian',
  sortOrder: 'price',
  lastBackupAt: null,
};

export const TASK_OPTIONS = {
  signal: new AbortController().signal,
  onProgress: (_percent: number) => {},
};

async function readFileBytes({ fileStore }: TestDevice, uri: string) {
  const reader = await fileStore.openReader(uri);
  return reader.readBytes(0, reader.sizeBytes);
}

export async function backUpDiary({ backupService, device }: TestServices) {
  const { uri } = await backupService.createBackup(BACKUP_SETTINGS, TASK_OPTIONS);
  const archive = await readFileBytes(device, uri);
  await backupService.discardBackup(uri);
  return archive;
}

/** Returns the backup of a new device. */
export async function createArchive(options: TestDeviceOptions) {
  return backUpDiary(await createTestServices(options));
}

export function setPickedFile({ filePicker, fileStore }: TestDevice, bytes: Uint8Array) {
  filePicker.pickFile = async () =>
    writeWholeFile(await fileStore.openTemporaryWriter('picked-file'), bytes);
}

export async function previewArchive({ backupService, device }: TestServices, archive: Uint8Array) {
  setPickedFile(device, archive);
  return (await backupService.pickBackup(TASK_OPTIONS))!;
}

/** Picks, restores and discards `archive`, as the screen does. */
export async function restoreArchive(
  services: TestServices,
  archive: Uint8Array,
  options = TASK_OPTIONS,
) {
  const { backupService } = services;
  const { uri } = await previewArchive(services, archive);
  return backupService.restoreBackup(uri, options).finally(() => backupService.discardBackup(uri));
}

/** Returns the rows of each table in rowid order, and the SHA-256 of each file. */
export function getDiaryState(device: TestDevice) {
  const fileHashes = [...device.files].map(([filePath, { chunks }]) => [
    filePath,
    createHash('sha256').update(Buffer.concat(chunks)).digest('hex'),
  ]);
  return {
    tables: Object.fromEntries(DIARY_TABLES.map((table) => [table, device.listRows(table)])),
    fileHashes: Object.fromEntries(fileHashes),
  };
}
