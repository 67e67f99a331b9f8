import { createProgressTracker, type TaskOptions } from '@/core/backup/createProgressTracker';
import type { Settings } from '@/core/settings/settings';

import { discardCacheFile, runOrDiscardFile } from '../fileCleanup';
import type { ServiceContext } from '../serviceContext';
import { createBackup, type CreatedBackup } from './createBackup';
import { type BackupPreview, inspectBackup } from './inspectBackup';
import { restoreBackup, type RestoreResult } from './restoreBackup';

/** An operation that fails or is aborted rejects, keeps the diary as it was, and leaves no file. */
export interface BackupService {
  /** Writes the archive to a temporary file, which lasts until the next launch. */
  createBackup: (settings: Settings, options: TaskOptions) => Promise<CreatedBackup>;
  /** Opens the file picker and validates the file. Returns null when the user picks none. */
  pickBackup: (options: TaskOptions) => Promise<BackupPreview | null>;
  /** Adds what the diary lacks. The caller applies the settings. */
  restoreBackup: (uri: string, options: TaskOptions) => Promise<RestoreResult>;
  /** Deletes a created archive, or the temporary copy of a picked one. */
  discardBackup: (uri: string) => Promise<void>;
}

export function createBackupService(context: ServiceContext): BackupService {
  const { filePicker, fileStore } = context;

  return {
    createBackup: (settings, options) =>
      createBackup(context, settings, createProgressTracker(options)),

    async pickBackup(options) {
      const uri = await filePicker.pickFile();
      if (uri === null) return null;
      return runOrDiscardFile(fileStore, uri, () =>
        inspectBackup(context, uri, createProgressTracker(options)),
      );
    },

    restoreBackup: (uri, options) => restoreBackup(context, uri, createProgressTracker(options)),

    discardBackup: (uri) => discardCacheFile(fileStore, uri),
  };
}
