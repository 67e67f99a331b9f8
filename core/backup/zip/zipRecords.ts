import { BackupError } from '../BackupError';

/** A little-endian unsigned integer, at an offset from the start of its record. */
type Field = readonly [offset: number, length: number];

interface RecordLayout {
  signature: number;
  /** Excludes the variable-length fields that follow. */
  sizeBytes: number;
}

const SIGNATURE_FIELD: Field = [0, 4];

export const STORED_METHOD = 0;
export const DEFLATE_METHOD = 8;

// The layouts are those of PKWARE's APPNOTE.TXT, section 4.3, with only the fields that are read.
export const LOCAL_HEADER = {
  signature: 0x04034b50,
  sizeBytes: 30,
  nameLength: [26, 2],
  extraLength: [28, 2],
} as const;

export const CENTRAL_HEADER = {
  signature: 0x02014b50,
  sizeBytes: 46,
  flags: [8, 2],
  method: [10, 2],
  crc32: [16, 4],
  compressedSize: [20, 4],
  uncompressedSize: [24, 4],
  nameLength: [28, 2],
  extraLength: [30, 2],
  commentLength: [32, 2],
  localHeaderOffset: [42, 4],
} as const;

export const EXTRA_FIELD_HEADER = { sizeBytes: 4, id: [0, 2], dataLength: [2, 2] } as const;

export const END_RECORD = {
  signature: 0x06054b50,
  sizeBytes: 22,
  directorySize: [12, 4],
  directoryOffset: [16, 4],
} as const;

export const ZIP64_END_RECORD = {
  signature: 0x06064b50,
  sizeBytes: 56,
  directorySize: [40, 8],
  directoryOffset: [48, 8],
} as const;

export const ZIP64_LOCATOR = {
  signature: 0x07064b50,
  sizeBytes: 20,
  endRecordOffset: [8, 8],
} as const;

export function readField(record: Uint8Array, [offset, length]: Field): number {
  if (offset + length > record.length) {
    throw new BackupError('corrupt', `record of ${record.length} bytes has no field at ${offset}`);
  }
  let value = 0;
  for (let index = offset + length - 1; index >= offset; index--) {
    value = value * 256 + record[index]!;
  }
  return value;
}

export function hasRecordAt(bytes: Uint8Array, offset: number, layout: RecordLayout): boolean {
  const isInBounds = offset >= 0 && offset + layout.sizeBytes <= bytes.length;
  return isInBounds && readField(bytes.subarray(offset), SIGNATURE_FIELD) === layout.signature;
}

export function assertRecord(record: Uint8Array, layout: RecordLayout): void {
  if (hasRecordAt(record, 0, layout)) return;
  throw new BackupError('corrupt', `record lacks signature 0x${layout.signature.toString(16)}`);
}
