import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import type { BackupDocument } from '@/core/backup/backupDocument';

type Entries = Record<string, Uint8Array>;

export function readBackupFixture(fileName = 'version-1.zip') {
  return new Uint8Array(readFileSync(join(__dirname, '../../fixtures/backups', fileName)));
}

export function readDocument(archive: Uint8Array): BackupDocument {
  return JSON.parse(strFromU8(unzipSync(archive)['diary.json']));
}

/** Unzips `archive`, and zips the result of `edit` with deflate. */
export function editEntries(archive: Uint8Array, edit: (entries: Entries) => Entries) {
  return zipSync(edit(unzipSync(archive)), { level: 1 });
}

export function renameEntries(entries: Entries, getPath: (path: string) => string) {
  return Object.fromEntries(Object.entries(entries).map(([path, bytes]) => [getPath(path), bytes]));
}

export function addEntry(archive: Uint8Array, path: string) {
  return editEntries(archive, (entries) => ({ ...entries, [path]: strToU8('content') }));
}

export function editDocument(archive: Uint8Array, mutate: (document: BackupDocument) => unknown) {
  const document = readDocument(archive);
  mutate(document);
  const json = strToU8(JSON.stringify(document));
  return editEntries(archive, (entries) => ({ ...entries, 'diary.json': json }));
}

/** Inverts a byte in the content of the stored entry at `path`. */
export function flipEntryByte(archive: Uint8Array, path: string) {
  const content = unzipSync(archive)[path];
  const corruptArchive = archive.slice();
  corruptArchive[Buffer.from(archive).indexOf(content) + content.length - 3] ^= 0xff;
  return corruptArchive;
}

/** Passes the central directory header of `path` to `mutate`. */
export function editCentralHeader(
  archive: Uint8Array,
  path: string,
  mutate: (header: Buffer) => unknown,
) {
  const fixedHeaderBytes = 46;
  const bytes = Buffer.from(archive);
  mutate(bytes.subarray(bytes.lastIndexOf(path) - fixedHeaderBytes));
  return new Uint8Array(bytes);
}

export function setDeclaredSize(archive: Uint8Array, path: string, sizeBytes: number) {
  const sizeOffset = 24;
  return editCentralHeader(archive, path, (header) => header.writeUInt32LE(sizeBytes, sizeOffset));
}
