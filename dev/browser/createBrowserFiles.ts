import { get, set } from 'idb-keyval';

import type { FileStore } from '@/core/dependencies/fileStore';
import type { FilePicker } from '@/core/dependencies/system';

import {
  createMemoryFileStore,
  joinChunks,
  type MemoryFile,
  type MemoryFiles,
} from '../fakes/createMemoryFileStore';
import { writeWholeFile } from '../fakes/writeWholeFile';

const STORAGE_KEY = 'files';
/** Joins the many writes of a seed or restore into one. */
const SAVE_DELAY_MS = 100;

interface FileAccess {
  fileStore: FileStore;
  filePicker: FilePicker;
  shareZipFile: (uri: string) => Promise<void>;
}

/** Keyed by the first chunk, so that seeded files with the same bytes share one URL. */
const objectUrls = new WeakMap<Uint8Array, string>();

function getObjectUrl(file: MemoryFile | undefined): string {
  const firstChunk = file?.chunks[0];
  if (!file || !firstChunk) return 'data:,';
  const objectUrl = objectUrls.get(firstChunk) ?? URL.createObjectURL(new Blob([joinChunks(file)]));
  objectUrls.set(firstChunk, objectUrl);
  return objectUrl;
}

function showFileDialog(): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** Keeps the sandbox in memory and in IndexedDB. Sharing a file downloads it. */
export async function createBrowserFiles(): Promise<FileAccess> {
  const files = (await get<MemoryFiles>(STORAGE_KEY)) ?? new Map<string, MemoryFile>();
  let saveTimer: number | undefined;

  // One record for the whole map: a structured clone stores bytes that files share only once.
  const memoryStore = createMemoryFileStore(files, () => {
    window.clearTimeout(saveTimer);
    saveTimer = window.setTimeout(() => void set(STORAGE_KEY, files), SAVE_DELAY_MS);
  });

  // An image element needs an object URL, and the memory store its own URI.
  const memoryUris = new Map<string, string>();

  function getUri(filePath: string): string {
    const objectUrl = getObjectUrl(files.get(filePath));
    memoryUris.set(objectUrl, memoryStore.getUri(filePath));
    return objectUrl;
  }

  async function pickFile(): Promise<string | null> {
    const file = await showFileDialog();
    if (!file) return null;
    const bytes = new Uint8Array(await file.arrayBuffer());
    return writeWholeFile(await memoryStore.openTemporaryWriter(file.name), bytes);
  }

  function shareZipFile(uri: string): Promise<void> {
    const href = getObjectUrl(files.get(uri.replace(memoryStore.getUri(''), '')));
    Object.assign(document.createElement('a'), { href, download: uri.split('/').at(-1) }).click();
    return Promise.resolve();
  }

  return {
    fileStore: {
      ...memoryStore,
      getUri,
      openReader: (uri) => memoryStore.openReader(memoryUris.get(uri) ?? uri),
    },
    filePicker: { pickFile },
    shareZipFile,
  };
}
