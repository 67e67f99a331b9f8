import { Directory, File, Paths } from 'expo-file-system';

import { createFileStore } from '@/device/fileStore';

// jest-expo replaces the native module with expo-file-system's own in-memory file system.
const fileStore = createFileStore('diary');

function writeFile(uri, bytes = [1, 2, 3]) {
  const file = new File(uri);
  file.create({ intermediates: true });
  file.write(Uint8Array.from(bytes));
  return file;
}

function readFile(uri) {
  return [...new File(uri).bytesSync()];
}

afterEach(() => {
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
});

it('resolves a file path against the root directory', () => {
  expect(fileStore.getUri('photos/a.jpg')).toBe('file:///mock/document/diary/photos/a.jpg');
});

it('reports the free disk space', () => {
  expect(fileStore.getFreeSpaceBytes()).toBe(500_000_000);
});

describe('listFiles', () => {
  it('returns the relative path, size and modification time of a file', async () => {
    const file = writeFile('file:///mock/document/diary/photos/a.jpg');

    expect(await fileStore.listFiles('photos')).toEqual([
      { filePath: 'photos/a.jpg', sizeBytes: 3, modifiedAtMs: file.lastModified },
    ]);
  });

  it('returns an empty list for a missing directory', async () => {
    expect(await fileStore.listFiles('photos')).toEqual([]);
  });

  it('omits the files in excludedPaths', async () => {
    writeFile('file:///mock/document/diary/photos/a.jpg');

    expect(await fileStore.listFiles('photos', new Set(['photos/a.jpg']))).toEqual([]);
  });

  it('omits subdirectories', async () => {
    new Directory('file:///mock/document/diary/photos/nested').create({ intermediates: true });

    expect(await fileStore.listFiles('photos')).toEqual([]);
  });

  it('omits the files of another root directory', async () => {
    writeFile('file:///mock/document/diary/photos/a.jpg');

    expect(await createFileStore('other').listFiles('photos')).toEqual([]);
  });

  it('omits a file that is deleted between two batches', async () => {
    const files = Array.from({ length: 120 }, (_, index) =>
      writeFile(`file:///mock/document/diary/photos/${index}.jpg`),
    );

    const listing = fileStore.listFiles('photos');
    files[119].delete();

    expect(await listing).toHaveLength(119);
  });
});

describe('getDirectorySizeBytes', () => {
  it('sums the files', async () => {
    writeFile('file:///mock/document/diary/photos/a.jpg');
    writeFile('file:///mock/document/diary/photos/b.jpg', [4, 5]);

    expect(await fileStore.getDirectorySizeBytes('photos')).toBe(5);
  });

  it('returns 0 for a missing directory', async () => {
    expect(await fileStore.getDirectorySizeBytes('photos')).toBe(0);
  });
});

describe('importFile', () => {
  it('creates the parent directory', async () => {
    writeFile('file:///mock/cache/a.jpg', [7, 8]);

    await fileStore.importFile('file:///mock/cache/a.jpg', 'photos/a.jpg');

    expect(readFile('file:///mock/document/diary/photos/a.jpg')).toEqual([7, 8]);
  });

  it('keeps the other files of the parent directory', async () => {
    const existingFile = writeFile('file:///mock/document/diary/photos/a.jpg');
    writeFile('file:///mock/cache/b.jpg');

    await fileStore.importFile('file:///mock/cache/b.jpg', 'photos/b.jpg');

    expect(existingFile.exists).toBe(true);
  });

  it('leaves no source file', async () => {
    const sourceFile = writeFile('file:///mock/cache/a.jpg');

    await fileStore.importFile(sourceFile.uri, 'photos/a.jpg');

    expect(sourceFile.exists).toBe(false);
  });
});

describe('deleteFiles', () => {
  it('continues after a missing file', async () => {
    const file = writeFile('file:///mock/document/diary/photos/a.jpg');

    await fileStore.deleteFiles(['photos/missing.jpg', 'photos/a.jpg']);

    expect(file.exists).toBe(false);
  });

  it.each(['../SQLite/diary.db', 'photos/../../SQLite/diary.db', '../diary-2/a.jpg'])(
    'rejects %s, which is outside the sandbox',
    async (filePath) => {
      await expect(fileStore.deleteFiles([filePath])).rejects.toThrow(
        `filePath must be inside the sandbox, got ${filePath}`,
      );
    },
  );
});

describe('deleteCacheFile', () => {
  it('deletes a file in the cache', async () => {
    const file = writeFile('file:///mock/cache/ImagePicker/a.heic');

    await fileStore.deleteCacheFile(file.uri);

    expect(file.exists).toBe(false);
  });

  it.each(['file:///mock/document/a.jpg', 'file:///mock/cache/../document/a.jpg'])(
    'keeps %s, which is outside the cache',
    async (uri) => {
      const file = writeFile('file:///mock/document/a.jpg');

      await fileStore.deleteCacheFile(uri);

      expect(file.exists).toBe(true);
    },
  );

  it('accepts a missing file', async () => {
    await expect(fileStore.deleteCacheFile('file:///mock/cache/a.jpg')).resolves.toBeUndefined();
  });
});

describe('openReader', () => {
  const uri = 'file:///mock/cache/a.zip';

  it('reports the file size', async () => {
    writeFile(uri, [10, 11, 12, 13]);

    expect((await fileStore.openReader(uri)).sizeBytes).toBe(4);
  });

  it('reads at an offset before the previous read', async () => {
    writeFile(uri, [10, 11, 12, 13]);
    const reader = await fileStore.openReader(uri);
    await reader.readBytes(2, 2);

    expect([...(await reader.readBytes(1, 2))]).toEqual([11, 12]);
  });

  it('returns fewer bytes at the end of the file', async () => {
    writeFile(uri, [10, 11, 12, 13]);
    const reader = await fileStore.openReader(uri);

    expect([...(await reader.readBytes(3, 100))]).toEqual([13]);
  });

  it('rejects a read after close', async () => {
    writeFile(uri);
    const reader = await fileStore.openReader(uri);
    await reader.close();

    await expect(reader.readBytes(0, 1)).rejects.toThrow('closed');
  });

  it('rejects for a missing file', async () => {
    await expect(fileStore.openReader(uri)).rejects.toThrow('does not exist');
  });
});

describe('openWriter', () => {
  it('appends chunks in order', async () => {
    const writer = await fileStore.openWriter('deeds/a.jpg');

    await writer.appendBytes(Uint8Array.of(1, 2));
    await writer.appendBytes(Uint8Array.of(3));
    await writer.close();

    expect(readFile('file:///mock/document/diary/deeds/a.jpg')).toEqual([1, 2, 3]);
  });

  it('truncates an existing file', async () => {
    const file = writeFile('file:///mock/document/diary/deeds/a.jpg');

    await fileStore.openWriter('deeds/a.jpg');

    expect(file.size).toBe(0);
  });
});

describe('deleteTemporaryFiles', () => {
  it('deletes the file of a temporary writer', async () => {
    const writer = await fileStore.openTemporaryWriter('backup.zip');
    await writer.close();
    expect(new File(writer.uri).exists).toBe(true);

    await fileStore.deleteTemporaryFiles();

    expect(new File(writer.uri).exists).toBe(false);
  });

  it('keeps a camera photo that awaits recovery', async () => {
    const file = writeFile('file:///mock/cache/ImagePicker/a.jpg');

    await fileStore.deleteTemporaryFiles();

    expect(file.exists).toBe(true);
  });
});
