import type { FileStore } from '@/core/dependencies/fileStore';

/** Closes `handle` whether or not `operation` succeeds. */
export async function runAndClose<Result>(
  handle: { close: () => Promise<void> },
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } finally {
    await handle.close();
  }
}

/** Never rejects, because `deleteOrphanFiles` deletes a leftover file at the next launch. */
export function discardImageFiles(fileStore: FileStore, filePaths: string[]): Promise<void> {
  return fileStore.deleteFiles(filePaths).catch(() => {});
}

/** Never rejects, because the system or the next launch deletes a leftover file. */
export function discardCacheFile(fileStore: FileStore, uri: string): Promise<void> {
  return fileStore.deleteCacheFile(uri).catch(() => {});
}

/** Deletes the cache file at `uri` when `operation` rejects. */
export async function runOrDiscardFile<Result>(
  fileStore: FileStore,
  uri: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    await discardCacheFile(fileStore, uri);
    throw error;
  }
}
