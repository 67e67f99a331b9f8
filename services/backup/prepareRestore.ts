import type { ProgressTracker } from '@/core/backup/createProgressTracker';
import { getRestoreChanges, type RestoreChanges } from '@/core/backup/getRestoreChanges';
import { type BackupArchive, readBackupArchive } from '@/core/backup/readBackupArchive';
import type { ByteSource } from '@/core/backup/zip/readChunks';

import type { ServiceContext } from '../serviceContext';
import { readStoredDiary } from './readStoredDiary';

/** Reads the archive and compares it with the diary. It writes nothing. */
export async function prepareRestore(
  context: ServiceContext,
  source: ByteSource,
  progress: ProgressTracker,
): Promise<{ archive: BackupArchive; changes: RestoreChanges }> {
  const archive = await readBackupArchive(source, progress);
  const { records, files } = await readStoredDiary(context);
  const changes = getRestoreChanges(archive.document, {
    records,
    filePaths: new Set(files.map((file) => file.filePath)),
    generateId: context.generateId,
  });
  await progress.yieldControl();
  return { archive, changes };
}
