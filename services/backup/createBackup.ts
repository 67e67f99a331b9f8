import { lightFormat } from 'date-fns/lightFormat';

import { DOCUMENT_PATH, serialiseBackupDocument } from '@/core/backup/backupDocument';
import type { ProgressTracker } from '@/core/backup/createProgressTracker';
import { countRecords, listImagePaths, type RecordCounts } from '@/core/backup/diaryRecords';
import { assertContentFits, assertContentSize, sumSizeBytes } from '@/core/backup/sizeLimits';
import { createZipWriter } from '@/core/backup/zip/createZipWriter';
import type { BinaryWriter, FileInfo, FileStore } from '@/core/dependencies/fileStore';
import type { Settings } from '@/core/settings/settings';

import { runAndClose, runOrDiscardFile } from '../fileCleanup';
import { runWithSpaceCheck } from '../runWithSpaceCheck';
import type { ServiceContext } from '../serviceContext';
import { readStoredDiary, type StoredDiary } from './readStoredDiary';

/** An archive in the temporary directory. */
export interface BackupFile {
  uri: string;
  sizeBytes: number;
  createdAt: string;
  counts: RecordCounts;
}

export interface CreatedBackup extends BackupFile {
  /** The photos and deed scans that were omitted because their file is missing. */
  missingImageCount: number;
}

interface ArchiveContent {
  document: Uint8Array;
  files: FileInfo[];
}

/** Omits the image records without a file, and the files without a record. */
function omitUnmatchedImages({ records, files }: StoredDiary): StoredDiary {
  const existingPaths = new Set(files.map((file) => file.filePath));
  const referencedPaths = new Set(listImagePaths(records));
  return {
    records: {
      ...records,
      photos: records.photos.filter((photo) => existingPaths.has(photo.filePath)),
      deedScans: records.deedScans.filter((scan) => existingPaths.has(scan.filePath)),
    },
    files: files.filter((file) => referencedPaths.has(file.filePath)),
  };
}

/** Returns the size of the archive in bytes. */
async function writeArchive(
  fileStore: FileStore,
  writer: BinaryWriter,
  { document, files }: ArchiveContent,
  progress: ProgressTracker,
): Promise<number> {
  let sizeBytes = 0;
  const zipWriter = createZipWriter(async (chunk) => {
    await writer.appendBytes(chunk);
    sizeBytes += chunk.length;
    await progress.addCompletedBytes(chunk.length);
  });

  await zipWriter.addEntry(DOCUMENT_PATH, {
    sizeBytes: document.length,
    readBytes: (offset, length) => Promise.resolve(document.slice(offset, offset + length)),
  });
  for (const { filePath } of files) {
    const reader = await fileStore.openReader(fileStore.getUri(filePath));
    await runAndClose(reader, () => zipWriter.addEntry(filePath, reader));
  }
  await zipWriter.writeCentralDirectory();
  return sizeBytes;
}

export async function createBackup(
  context: ServiceContext,
  settings: Settings,
  progress: ProgressTracker,
): Promise<CreatedBackup> {
  const { fileStore, appVersion } = context;
  const now = new Date();
  const createdAt = now.toISOString();
  const storedDiary = await readStoredDiary(context);
  const { records, files } = omitUnmatchedImages(storedDiary);
  const document = new TextEncoder().encode(
    serialiseBackupDocument({
      createdAt,
      appVersion,
      settings: { ...settings, lastBackupAt: createdAt },
      records,
    }),
  );

  const size = { documentBytes: document.length, imageBytes: sumSizeBytes(files) };
  assertContentSize(size);
  assertContentFits(size, fileStore.getFreeSpaceBytes());
  progress.setTotalBytes(size.documentBytes + size.imageBytes);

  // The time makes the name unique: another app can still be reading an earlier archive.
  const fileName = `land-plot-diary-${lightFormat(now, 'yyyy-MM-dd-HHmmss')}.zip`;
  const writer = await fileStore.openTemporaryWriter(fileName);
  const sizeBytes = await runOrDiscardFile(fileStore, writer.uri, () =>
    runAndClose(writer, () =>
      runWithSpaceCheck(fileStore, () =>
        writeArchive(fileStore, writer, { document, files }, progress),
      ),
    ),
  );

  return {
    uri: writer.uri,
    sizeBytes,
    createdAt,
    counts: countRecords(records),
    missingImageCount: listImagePaths(storedDiary.records).length - files.length,
  };
}
