import { sumNumbers } from '@/core/numbers/sumNumbers';

import { BackupError } from './BackupError';
import { InsufficientSpaceError } from './InsufficientSpaceError';

/** Applies to the document and to the central directory, which are each read into memory. */
export const MAX_METADATA_BYTES = 64e6;
export const MAX_TOTAL_IMAGE_BYTES = 100e9;
/** What a backup or restore leaves free for the system and for the next photos. */
const RESERVED_SPACE_BYTES = 20e6;
/** Bounds the document plus its ZIP headers, and its rows plus their indexes and write-ahead log. */
const DISK_BYTES_PER_DOCUMENT_BYTE = 3;

interface ContentSize {
  documentBytes: number;
  imageBytes: number;
}

export function sumSizeBytes(files: { sizeBytes: number }[]): number {
  return sumNumbers(files.map((file) => file.sizeBytes));
}

export function assertSizeLimit(name: string, sizeBytes: number, limitBytes: number): void {
  if (sizeBytes <= limitBytes) return;
  throw new BackupError('tooLarge', `${name} must be <= ${limitBytes}, got ${sizeBytes}`);
}

/** Backup and restore share this check, so that no archive is written that cannot be restored. */
export function assertContentSize({ documentBytes, imageBytes }: ContentSize): void {
  assertSizeLimit('documentBytes', documentBytes, MAX_METADATA_BYTES);
  assertSizeLimit('imageBytes', imageBytes, MAX_TOTAL_IMAGE_BYTES);
}

export function assertContentFits(size: ContentSize, freeSpaceBytes: number): void {
  const requiredBytes =
    size.imageBytes + size.documentBytes * DISK_BYTES_PER_DOCUMENT_BYTE + RESERVED_SPACE_BYTES;
  if (requiredBytes > freeSpaceBytes) {
    throw new InsufficientSpaceError(requiredBytes, freeSpaceBytes);
  }
}
