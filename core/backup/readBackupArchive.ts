import { IMAGE_DIRECTORIES } from '@/core/images/image';

import { type BackupDocument, DOCUMENT_PATH, parseBackupDocument } from './backupDocument';
import { BackupError } from './BackupError';
import type { ProgressTracker } from './createProgressTracker';
import { listImagePaths } from './diaryRecords';
import { assertContentSize, sumSizeBytes } from './sizeLimits';
import { listZipEntries, type ZipEntry } from './zip/listZipEntries';
import type { ByteSource } from './zip/readChunks';
import { readZipEntry } from './zip/readZipEntry';

/** What macOS and Windows add to a directory that is opened or zipped again. */
const SYSTEM_FILE_REGEX = /(^|\/)(__MACOSX\/|\._|\.DS_Store$|Thumbs\.db$|desktop\.ini$)/;
/** An absolute path, a drive letter or a `..` segment. */
const PATH_TRAVERSAL_REGEX = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

export interface BackupArchive {
  document: BackupDocument;
  documentBytes: number;
  /** Keyed by the path relative to the document. It has every `filePath` of the document. */
  imageEntries: Map<string, ZipEntry>;
}

function isContentEntry({ path }: ZipEntry): boolean {
  return !path.endsWith('/') && !SYSTEM_FILE_REGEX.test(path);
}

function isInImageDirectory(filePath: string): boolean {
  return Object.values(IMAGE_DIRECTORIES).some((directory) => filePath.startsWith(`${directory}/`));
}

/** `rootPrefix` is the enclosing directory of an archive that was zipped again, or empty. */
function indexImageEntries(entries: ZipEntry[], rootPrefix: string): Map<string, ZipEntry> {
  const imageEntries = new Map<string, ZipEntry>();
  for (const entry of entries) {
    const { path } = entry;
    const filePath = path.slice(rootPrefix.length);
    if (!path.startsWith(rootPrefix) || !isInImageDirectory(filePath)) {
      throw new BackupError('unexpectedPath', `path must be in an image directory, got ${path}`);
    }
    if (imageEntries.has(filePath)) {
      throw new BackupError('corrupt', `path must be unique, got ${path} twice`);
    }
    imageEntries.set(filePath, entry);
  }
  return imageEntries;
}

function assertNoPathTraversal({ path }: ZipEntry): void {
  if (!PATH_TRAVERSAL_REGEX.test(path)) return;
  throw new BackupError('unexpectedPath', `path must stay inside the archive, got ${path}`);
}

async function readDocument(
  source: ByteSource,
  entry: ZipEntry,
  progress: ProgressTracker,
): Promise<BackupDocument> {
  // Expo's UTF-8 decoder is written in JavaScript, so it gets one chunk at a time.
  const decoder = new TextDecoder();
  let json = '';
  await readZipEntry(source, entry, (chunk) => {
    json += decoder.decode(chunk, { stream: true });
    return progress.yieldControl();
  });
  return parseBackupDocument(json);
}

/** Reads and validates everything except the content of the images. */
export async function readBackupArchive(
  source: ByteSource,
  progress: ProgressTracker,
): Promise<BackupArchive> {
  const allEntries = await listZipEntries(source);
  allEntries.forEach(assertNoPathTraversal);
  const entries = allEntries.filter(isContentEntry);
  const documentEntry = entries.find(({ path }) => path.split('/').at(-1) === DOCUMENT_PATH);
  if (!documentEntry) throw new BackupError('notBackup', `archive has no ${DOCUMENT_PATH}`);

  const otherEntries = entries.filter((entry) => entry !== documentEntry);
  const documentBytes = documentEntry.sizeBytes;
  assertContentSize({ documentBytes, imageBytes: sumSizeBytes(otherEntries) });

  // The version is checked before the directories, because a newer format can add one.
  const document = await readDocument(source, documentEntry, progress);
  const rootPrefix = documentEntry.path.slice(0, -DOCUMENT_PATH.length);
  const imageEntries = indexImageEntries(otherEntries, rootPrefix);
  const missingPath = listImagePaths(document.records).find((path) => !imageEntries.has(path));
  if (missingPath) throw new BackupError('corrupt', `archive has no entry for ${missingPath}`);

  return { document, documentBytes, imageEntries };
}
