/* eslint-disable @typescript-eslint/require-await -- `async` turns the synchronous exceptions of expo-file-system into the rejections that `FileStore` callers expect. */
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type {
  BinaryReader,
  BinaryWriter,
  FileInfo,
  FileStore,
} from '@/core/dependencies/fileStore';

import { getTemporaryDirectory } from './getTemporaryDirectory';

const FILE_INFO_BATCH_SIZE = 50;

function isInDirectory(uri: string, directory: Directory): boolean {
  // `join` resolves `..` segments.
  return Paths.join(uri).startsWith(Paths.join(directory, '/'));
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

function createReader(file: File): BinaryReader {
  const handle = file.open(FileMode.ReadOnly);

  return {
    sizeBytes: file.size,
    async readBytes(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: async () => handle.close(),
  };
}

function createWriter(file: File): BinaryWriter {
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);

  return {
    uri: file.uri,
    appendBytes: async (bytes) => handle.writeBytes(bytes),
    close: async () => handle.close(),
  };
}

/** Creates a store whose sandbox is `rootDirectoryName` in the app's document directory. */
export function createFileStore(rootDirectoryName: string): FileStore {
  const rootDirectory = new Directory(Paths.document, rootDirectoryName);

  function getSandboxFile(filePath: string): File {
    const file = new File(rootDirectory, filePath);
    if (!isInDirectory(file.uri, rootDirectory)) {
      throw new RangeError(`filePath must be inside the sandbox, got ${filePath}`);
    }
    return file;
  }

  async function listFiles(
    directoryPath: string,
    excludedPaths?: ReadonlySet<string>,
  ): Promise<FileInfo[]> {
    const directory = new Directory(rootDirectory, directoryPath);
    const fileNames = (directory.info().files ?? []).filter(
      (fileName) => !excludedPaths?.has(`${directoryPath}/${fileName}`),
    );
    const files: FileInfo[] = [];

    for (const [index, fileName] of fileNames.entries()) {
      // Each `info` call blocks the JavaScript thread, and a diary can have thousands of files.
      if (index > 0 && index % FILE_INFO_BATCH_SIZE === 0) await yieldToEventLoop();

      const file = new File(directory, fileName);
      if (!file.exists) continue;
      const { size = 0, modificationTime = Date.now() } = file.info();
      files.push({
        filePath: `${directoryPath}/${fileName}`,
        sizeBytes: size,
        modifiedAtMs: modificationTime,
      });
    }
    return files;
  }

  return {
    getUri: (filePath) => Paths.join(rootDirectory, filePath),
    getFreeSpaceBytes: () => Paths.availableDiskSpace,
    listFiles,
    getDirectorySizeBytes: async (directoryPath) =>
      new Directory(rootDirectory, directoryPath).info().size ?? 0,
    async importFile(sourceUri, filePath) {
      const targetFile = getSandboxFile(filePath);
      targetFile.parentDirectory.create({ intermediates: true, idempotent: true });
      await new File(sourceUri).move(targetFile);
    },
    async deleteFiles(filePaths) {
      filePaths.map(getSandboxFile).forEach(deleteIfExists);
    },
    async deleteCacheFile(uri) {
      if (isInDirectory(uri, Paths.cache)) deleteIfExists(new File(uri));
    },
    openReader: async (uri) => createReader(new File(uri)),
    openWriter: async (filePath) => createWriter(getSandboxFile(filePath)),
    openTemporaryWriter: async (fileName) =>
      createWriter(new File(getTemporaryDirectory(), fileName)),
    deleteTemporaryFiles: async () => deleteIfExists(getTemporaryDirectory()),
  };
}
