/* eslint-disable @typescript-eslint/require-await -- `async` turns a throw into a rejection. */
import type { BinaryWriter, FileStore } from '@/core/dependencies/fileStore';

const ROOT_URI = 'memory:///';
const TEMPORARY_DIRECTORY = 'cache';
const FREE_SPACE_BYTES = 32e9;

export interface MemoryFile {
  /** The file's bytes, in the pieces in which they were written. */
  chunks: Uint8Array[];
  modifiedAtMs: number;
}

/** The files by their path relative to the root. */
export type MemoryFiles = Map<string, MemoryFile>;

function getSizeBytes({ chunks }: MemoryFile): number {
  return chunks.reduce((sizeBytes, chunk) => sizeBytes + chunk.length, 0);
}

export function joinChunks(file: MemoryFile): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(getSizeBytes(file));
  let offset = 0;
  for (const chunk of file.chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Calls `onChange` after each completed change to `files`. */
export function createMemoryFileStore(
  files: MemoryFiles,
  onChange: () => void = () => {},
): FileStore {
  function getFile(uri: string): MemoryFile {
    const file = files.get(uri.replace(ROOT_URI, ''));
    if (!file) throw new Error(`no file exists at uri ${uri}`);
    return file;
  }

  function listEntries(directory: string): [string, MemoryFile][] {
    return [...files].filter(([filePath]) => filePath.startsWith(`${directory}/`));
  }

  async function deleteFiles(filePaths: string[]): Promise<void> {
    filePaths.forEach((filePath) => files.delete(filePath));
    if (filePaths.length > 0) onChange();
  }

  function deleteCacheFile(uri: string): Promise<void> {
    return deleteFiles([uri.replace(ROOT_URI, '')]);
  }

  async function openWriter(filePath: string): Promise<BinaryWriter> {
    const chunks: Uint8Array[] = [];
    files.set(filePath, { chunks, modifiedAtMs: Date.now() });
    return {
      uri: ROOT_URI + filePath,
      appendBytes: async (bytes) => void chunks.push(bytes),
      close: async () => onChange(),
    };
  }

  return {
    getUri: (filePath) => ROOT_URI + filePath,
    getFreeSpaceBytes: () => FREE_SPACE_BYTES,
    getDirectorySizeBytes: async (directory) =>
      listEntries(directory).reduce((totalBytes, [, file]) => totalBytes + getSizeBytes(file), 0),
    listFiles: async (directory, excludedPaths) =>
      listEntries(directory)
        .filter(([filePath]) => !excludedPaths?.has(filePath))
        .map(([filePath, file]) => ({
          filePath,
          sizeBytes: getSizeBytes(file),
          modifiedAtMs: file.modifiedAtMs,
        })),
    async importFile(sourceUri, filePath) {
      files.set(filePath, getFile(sourceUri));
      await deleteCacheFile(sourceUri);
    },
    deleteFiles,
    deleteCacheFile,
    async openReader(uri) {
      const bytes = joinChunks(getFile(uri));
      return {
        sizeBytes: bytes.length,
        readBytes: async (offset, length) => bytes.slice(offset, offset + length),
        close: async () => {},
      };
    },
    openWriter,
    openTemporaryWriter: (fileName) => openWriter(`${TEMPORARY_DIRECTORY}/${fileName}`),
    deleteTemporaryFiles: () =>
      deleteFiles(listEntries(TEMPORARY_DIRECTORY).map(([filePath]) => filePath)),
  };
}
