import type { ProgressTracker } from '@/core/backup/createProgressTracker';
import { countRecords } from '@/core/backup/diaryRecords';
import type { Extraction } from '@/core/backup/getRestoreChanges';
import type { BackupArchive } from '@/core/backup/readBackupArchive';
import { sumSizeBytes } from '@/core/backup/sizeLimits';
import type { ZipEntry } from '@/core/backup/zip/listZipEntries';
import { readZipEntry } from '@/core/backup/zip/readZipEntry';

import { runAndClose } from '../fileCleanup';
import type { ServiceContext } from '../serviceContext';
import type { BackupFile } from './createBackup';
import { prepareRestore } from './prepareRestore';
import type { RestoreResult } from './restoreBackup';

/** What an archive holds, and what restoring it would do. */
export interface BackupPreview extends BackupFile, RestoreResult {}

function listSkippedEntries(
  { imageEntries }: BackupArchive,
  extractions: Extraction[],
): ZipEntry[] {
  const skippedEntries = new Map(imageEntries);
  for (const { entryPath } of extractions) skippedEntries.delete(entryPath);
  return [...skippedEntries.values()];
}

export async function inspectBackup(
  context: ServiceContext,
  uri: string,
  progress: ProgressTracker,
): Promise<BackupPreview> {
  const reader = await context.fileStore.openReader(uri);

  return runAndClose(reader, async () => {
    const { archive, changes } = await prepareRestore(context, reader, progress);

    // The restore verifies the entries that it extracts, so each image is read only once.
    const skippedEntries = listSkippedEntries(archive, changes.extractions);
    progress.setTotalBytes(sumSizeBytes(skippedEntries));
    for (const entry of skippedEntries) {
      await readZipEntry(reader, entry, (chunk) => progress.addCompletedBytes(chunk.length));
    }

    return {
      uri,
      sizeBytes: reader.sizeBytes,
      createdAt: archive.document.createdAt,
      counts: countRecords(archive.document.records),
      addedCounts: changes.addedCounts,
      settings: changes.settings,
    };
  });
}
