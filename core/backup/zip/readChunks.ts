import type { BinaryReader } from '@/core/dependencies/fileStore';

import { BackupError } from '../BackupError';

const DEFAULT_CHUNK_BYTES = 256 * 1024;

export type ByteSource = Pick<BinaryReader, 'sizeBytes' | 'readBytes'>;
export type ChunkHandler = (chunk: Uint8Array) => Promise<void>;

interface ChunkedRange {
  offset: number;
  length: number;
  chunkBytes?: number;
}

/** Returns exactly `length` bytes. */
export async function readRange(
  source: ByteSource,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  if (offset + length > source.sizeBytes) {
    throw new BackupError(
      'corrupt',
      `offset + length must be <= ${source.sizeBytes}, got ${offset} + ${length}`,
    );
  }
  return source.readBytes(offset, length);
}

/** Holds one chunk in memory at a time. */
export async function readChunks(
  source: ByteSource,
  { offset, length, chunkBytes = DEFAULT_CHUNK_BYTES }: ChunkedRange,
  onChunk: ChunkHandler,
): Promise<void> {
  for (let start = 0; start < length; start += chunkBytes) {
    await onChunk(await readRange(source, offset + start, Math.min(chunkBytes, length - start)));
  }
}
