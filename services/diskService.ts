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

  async function getDirectorySizeBytes(directory: string): Promise<number> {
    const files = await fileStore.listFiles(directory);
    return files.reduce((totalBytes, file) => totalBytes + file.sizeBytes, 0);
  }

  return {
    getStorageUsage: async () => ({
      photoBytes: await getDirectorySizeBytes(IMAGE_DIRECTORIES.photo),
      deedScanBytes: await getDirectorySizeBytes(IMAGE_DIRECTORIES.deedScan),
      databaseBytes: await database.runQuery(getDatabaseSizeBytes),
    }),

    async deleteOrphanFiles() {
      const referencedPaths = new Set(
        await database.runQuery(fileReferenceRepository.listAllFilePaths),
      );
      for (const directory of Object.values(IMAGE_DIRECTORIES)) {
        const files = await fileStore.listFiles(directory);
        // A file from this launch can be waiting for its row.
        const orphanFiles = files.filter(
          (file) => file.modifiedAtMs < launchedAtMs && !referencedPaths.has(file.filePath),
        );
        await fileStore.deleteFiles(orphanFiles.map((file) => file.filePath));
      }
    },
  };
}
