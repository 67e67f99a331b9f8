import type { FileStore } from '@/core/dependencies/fileStore';
import { StorageFullError } from '@/core/storage/StorageFullError';

/** Enough for one downscaled JPEG and the rows that reference it. */
const MIN_FREE_SPACE_BYTES = 10_000_000;

function assertFreeSpace(fileStore: FileStore): void {
  const freeSpaceBytes = fileStore.getFreeSpaceBytes();
  if (freeSpaceBytes >= MIN_FREE_SPACE_BYTES) return;
  throw new StorageFullError(
    `freeSpaceBytes must be >= ${MIN_FREE_SPACE_BYTES}, got ${freeSpaceBytes}`,
  );
}

/** The native modules have no error code for a full disk, so this checks before and after. */
export async function runWithSpaceCheck<Result>(
  fileStore: FileStore,
  operation: () => Promise<Result>,
): Promise<Result> {
  assertFreeSpace(fileStore);
  try {
    return await operation();
  } catch (error) {
    assertFreeSpace(fileStore);
    throw error;
  }
}
