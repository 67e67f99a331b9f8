import type { ProgressTracker } from '@/core/backup/createProgressTracker';
import type { RestoreChanges } from '@/core/backup/getRestoreChanges';
import { assertContentFits, sumSizeBytes } from '@/core/backup/sizeLimits';
import type { ZipEntry } from '@/core/backup/zip/listZipEntries';
import type { ByteSource } from '@/core/backup/zip/readChunks';
import { readZipEntry } from '@/core/backup/zip/readZipEntry';
import type { FileStore } from '@/core/dependencies/fileStore';
import * as diaryRepository from '@/database/diaryRepository';

import { discardImageFiles, runAndClose, runOrDiscardFile } from '../fileCleanup';
import { runWithSpaceCheck } from '../runWithSpaceCheck';
import type { ServiceContext } from '../serviceContext';
import { prepareRestore } from './prepareRestore';

const STAGING_FILE_NAME = 'extracted-image';
/** On the progress bar, inserting one row counts as much as copying this many bytes. */
const ROW_WEIGHT_BYTES = 20_000;

export type RestoreResult = Pick<RestoreChanges, 'addedCounts' | 'settings'>;

/** Stages the image in a temporary file, so that `filePath` never has unverified content. */
async function extractImage(
  fileStore: FileStore,
  source: ByteSource,
  { entry, filePath }: { entry: ZipEntry; filePath: string },
  progress: ProgressTracker,
): Promise<void> {
  const writer = await fileStore.openTemporaryWriter(STAGING_FILE_NAME);

  async function writeChunk(chunk: Uint8Array): Promise<void> {
    await writer.appendBytes(chunk);
    await progress.addCompletedBytes(chunk.length);
  }

  await runOrDiscardFile(fileStore, writer.uri, async () => {
    await runAndClose(writer, () => readZipEntry(source, entry, writeChunk));
    await fileStore.importFile(writer.uri, filePath);
  });
}

async function restoreArchive(
  context: ServiceContext,
  source: ByteSource,
  progress: ProgressTracker,
): Promise<RestoreResult> {
  const { database, fileStore } = context;
  const { archive, changes } = await prepareRestore(context, source, progress);
  const images = changes.extractions.map(({ entryPath, filePath }) => ({
    entry: archive.imageEntries.get(entryPath)!,
    filePath,
  }));

  const { documentBytes } = archive;
  const imageBytes = sumSizeBytes(images.map((image) => image.entry));
  const rowCount = Object.values(changes.records).flat().length;
  assertContentFits({ documentBytes, imageBytes }, fileStore.getFreeSpaceBytes());
  progress.setTotalBytes(imageBytes + rowCount * ROW_WEIGHT_BYTES);

  const writtenPaths: string[] = [];
  try {
    // Files first: after a crash, deleteOrphanFiles removes the ones that got no row.
    await runWithSpaceCheck(fileStore, async () => {
      for (const image of images) {
        await extractImage(fileStore, source, image, progress);
        writtenPaths.push(image.filePath);
      }
    });
    await database.runTransaction((sql) =>
      diaryRepository.insertDiaryRecords(sql, changes.records, () =>
        progress.addCompletedBytes(ROW_WEIGHT_BYTES),
      ),
    );
  } catch (error) {
    await discardImageFiles(fileStore, writtenPaths);
    throw error;
  }
  return { addedCounts: changes.addedCounts, settings: changes.settings };
}

export async function restoreBackup(
  context: ServiceContext,
  uri: string,
  progress: ProgressTracker,
): Promise<RestoreResult> {
  const reader = await context.fileStore.openReader(uri);
  try {
    return await restoreArchive(context, reader, progress);
  } finally {
    // A committed restore must not be reported as failed.
    await reader.close().catch(() => {});
  }
}
