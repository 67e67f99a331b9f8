import { IMAGE_DIRECTORIES } from '@/core/images/image';
import * as fileReferenceRepository from '@/database/fileReferenceRepository';
import { getDatabaseSizeBytes } from '@/database/getDatabaseSizeBytes';

import type { ServiceContext } from './serviceContext';

export interface StorageUsage {
  photoBytes: number;
  deedScanBytes: number;
  databaseBytes: number;
}

export interface DiskService {
  getStorageUsage: () => Promise<StorageUsage>;
  /** Deletes the images from earlier launches that nothing references. */
  deleteOrphanFiles: () => Promise<void>;
}

export function createDiskService({ database, fileStore }: ServiceContext): DiskService {
  const launchedAtMs = Date.now();

  return {
    getStorageUsage: async () => ({
      photoBytes: await fileStore.getDirectorySizeBytes(IMAGE_DIRECTORIES.photo),
      deedScanBytes: await fileStore.getDirectorySizeBytes(IMAGE_DIRECTORIES.deedScan),
      databaseBytes: await database.runQuery(getDatabaseSizeBytes),
    }),

    async deleteOrphanFiles() {
      const referencedPaths = new Set(
        await database.runQuery(fileReferenceRepository.listAllFilePaths),
      );
      for (const directory of Object.values(IMAGE_DIRECTORIES)) {
        const unreferencedFiles = await fileStore.listFiles(directory, referencedPaths);
        // A file from this launch can be waiting for its row.
        const orphanFiles = unreferencedFiles.filter((file) => file.modifiedAtMs < launchedAtMs);
        await fileStore.deleteFiles(orphanFiles.map((file) => file.filePath));
      }
    },
  };
}
