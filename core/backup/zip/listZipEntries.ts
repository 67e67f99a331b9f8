import { strFromU8 } from 'fflate';

import { BackupError } from '../BackupError';
import { assertSizeLimit, MAX_METADATA_BYTES } from '../sizeLimits';
import { type ByteSource, readRange } from './readChunks';
import {
  assertRecord,
  CENTRAL_HEADER,
  END_RECORD,
  EXTRA_FIELD_HEADER,
  hasRecordAt,
  LOCAL_HEADER,
  readField,
  ZIP64_END_RECORD,
  ZIP64_LOCATOR,
} from './zipRecords';

const MAX_COMMENT_BYTES = 0xffff;
const MAX_TAIL_BYTES = ZIP64_LOCATOR.sizeBytes + END_RECORD.sizeBytes + MAX_COMMENT_BYTES;
const ENCRYPTED_FLAG = 1;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_VALUE_BYTES = 8;
/** In a 32-bit field, this means that the value is in the ZIP64 extra field. */
const ZIP64_SENTINEL = 0xffffffff;

/** In the order in which the ZIP64 extra field stores them. */
const ZIP64_KEYS = ['sizeBytes', 'compressedSizeBytes', 'localHeaderOffset'] as const;

export interface ZipEntry {
  path: string;
  method: number;
  isEncrypted: boolean;
  crc32: number;
  sizeBytes: number;
  compressedSizeBytes: number;
  localHeaderOffset: number;
}

interface DirectoryRange {
  offset: number;
  length: number;
}

function parseEndRecord(
  record: Uint8Array,
  layout: typeof END_RECORD | typeof ZIP64_END_RECORD,
): DirectoryRange {
  assertRecord(record, layout);
  return {
    offset: readField(record, layout.directoryOffset),
    length: readField(record, layout.directorySize),
  };
}

async function findCentralDirectory(source: ByteSource): Promise<DirectoryRange> {
  const tailBytes = Math.min(source.sizeBytes, MAX_TAIL_BYTES);
  const tail = await readRange(source, source.sizeBytes - tailBytes, tailBytes);
  let endOffset = tail.length - END_RECORD.sizeBytes;
  while (endOffset >= 0 && !hasRecordAt(tail, endOffset, END_RECORD)) endOffset--;

  if (endOffset < 0) {
    const isZip = hasRecordAt(await source.readBytes(0, LOCAL_HEADER.sizeBytes), 0, LOCAL_HEADER);
    throw new BackupError(
      isZip ? 'truncated' : 'notBackup',
      `file of ${source.sizeBytes} bytes has no end of central directory record`,
    );
  }

  const locatorOffset = endOffset - ZIP64_LOCATOR.sizeBytes;
  if (!hasRecordAt(tail, locatorOffset, ZIP64_LOCATOR)) {
    return parseEndRecord(tail.subarray(endOffset), END_RECORD);
  }
  const zip64Offset = readField(tail.subarray(locatorOffset), ZIP64_LOCATOR.endRecordOffset);
  const zip64Record = await readRange(source, zip64Offset, ZIP64_END_RECORD.sizeBytes);
  return parseEndRecord(zip64Record, ZIP64_END_RECORD);
}

function findZip64Values(extraFields: Uint8Array): Uint8Array | null {
  let remaining = extraFields;
  while (remaining.length >= EXTRA_FIELD_HEADER.sizeBytes) {
    const fieldEnd =
      EXTRA_FIELD_HEADER.sizeBytes + readField(remaining, EXTRA_FIELD_HEADER.dataLength);
    if (readField(remaining, EXTRA_FIELD_HEADER.id) === ZIP64_EXTRA_FIELD_ID) {
      return remaining.subarray(EXTRA_FIELD_HEADER.sizeBytes, fieldEnd);
    }
    remaining = remaining.subarray(fieldEnd);
  }
  return null;
}

function applyZip64Values(entry: ZipEntry, extraFields: Uint8Array): void {
  const values = findZip64Values(extraFields);
  if (!values) return;
  ZIP64_KEYS.filter((key) => entry[key] === ZIP64_SENTINEL).forEach((key, index) => {
    entry[key] = readField(values, [index * ZIP64_VALUE_BYTES, ZIP64_VALUE_BYTES]);
  });
}

function parseCentralHeader(header: Uint8Array): { entry: ZipEntry; headerBytes: number } {
  assertRecord(header, CENTRAL_HEADER);
  const nameEnd = CENTRAL_HEADER.sizeBytes + readField(header, CENTRAL_HEADER.nameLength);
  const extraEnd = nameEnd + readField(header, CENTRAL_HEADER.extraLength);
  const entry = {
    // Some Windows tools separate directories with a backslash.
    path: strFromU8(header.subarray(CENTRAL_HEADER.sizeBytes, nameEnd)).replaceAll('\\', '/'),
    method: readField(header, CENTRAL_HEADER.method),
    isEncrypted: (readField(header, CENTRAL_HEADER.flags) & ENCRYPTED_FLAG) !== 0,
    crc32: readField(header, CENTRAL_HEADER.crc32),
    sizeBytes: readField(header, CENTRAL_HEADER.uncompressedSize),
    compressedSizeBytes: readField(header, CENTRAL_HEADER.compressedSize),
    localHeaderOffset: readField(header, CENTRAL_HEADER.localHeaderOffset),
  };
  applyZip64Values(entry, header.subarray(nameEnd, extraEnd));
  return { entry, headerBytes: extraEnd + readField(header, CENTRAL_HEADER.commentLength) };
}

/**
 * Reads the central directory. fflate's readers are unsuitable: `unzipSync` needs the whole archive
 * in memory, and `Unzip` ends a stored entry at the bytes `50 4B 07 08`, which a JPEG can contain.
 */
export async function listZipEntries(source: ByteSource): Promise<ZipEntry[]> {
  const { offset, length } = await findCentralDirectory(source);
  // A length beyond the end of the file is corruption, which `readRange` reports.
  if (length <= source.sizeBytes) assertSizeLimit('directoryBytes', length, MAX_METADATA_BYTES);

  const entries: ZipEntry[] = [];
  let remaining = await readRange(source, offset, length);
  while (remaining.length > 0) {
    const { entry, headerBytes } = parseCentralHeader(remaining);
    entries.push(entry);
    remaining = remaining.subarray(headerBytes);
  }
  return entries;
}
