export interface FileInfo {
  filePath: string;
  sizeBytes: number;
  modifiedAtMs: number;
}

export interface BinaryReader {
  sizeBytes: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes: (offset: number, length: number) => Promise<Uint8Array>;
  close: () => Promise<void>;
}

export interface BinaryWriter {
  uri: string;
  appendBytes: (bytes: Uint8Array) => Promise<void>;
  close: () => Promise<void>;
}

/** A `filePath` or `directory` is relative to the sandbox. A `uri` is absolute and never stored. */
export interface FileStore {
  getUri: (filePath: string) => string;
  getFreeSpaceBytes: () => number;
  /** Returns an empty list when `directory` does not exist. */
  listFiles: (directory: string, excludedPaths?: ReadonlySet<string>) => Promise<FileInfo[]>;
  /** Returns 0 when `directory` does not exist. */
  getDirectorySizeBytes: (directory: string) => Promise<number>;
  /** Moves a cache file into the sandbox, creating the parent directory. */
  importFile: (sourceUri: string, filePath: string) => Promise<void>;
  /** Skips the files that do not exist. */
  deleteFiles: (filePaths: string[]) => Promise<void>;
  /** Deletes a picker's or encoder's output, if it exists and is in the app's cache. */
  deleteCacheFile: (uri: string) => Promise<void>;
  openReader: (uri: string) => Promise<BinaryReader>;
  /** Creates or truncates a sandbox file, creating the parent directory. */
  openWriter: (filePath: string) => Promise<BinaryWriter>;
  /** Creates or truncates a cache file that lasts until `deleteTemporaryFiles`. */
  openTemporaryWriter: (fileName: string) => Promise<BinaryWriter>;
  deleteTemporaryFiles: () => Promise<void>;
}
