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

/** Never rejects, because the next launch deletes a temporary file that is left over. */
export function discardTemporaryFile(fileStore: FileStore, uri: string): Promise<void> {
  return fileStore.deleteCacheFile(uri).catch(() => {});
}

/** Deletes the temporary file at `uri` when `operation` rejects. */
export async function runOrDiscardFile<Result>(
  fileStore: FileStore,
  uri: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    await discardTemporaryFile(fileStore, uri);
    throw error;
  }
}
