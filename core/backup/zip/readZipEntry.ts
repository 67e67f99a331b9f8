import { buf as updateCrc32 } from 'crc-32';
import { Inflate } from 'fflate';

import { BackupError } from '../BackupError';
import type { ZipEntry } from './listZipEntries';
import { type ByteSource, type ChunkHandler, readChunks, readRange } from './readChunks';
import { assertRecord, DEFLATE_METHOD, LOCAL_HEADER, readField, STORED_METHOD } from './zipRecords';

/** Deflate expands at most 1,032 times, so one chunk inflates to at most 17 MB. */
const DEFLATED_CHUNK_BYTES = 16 * 1024;

function assertSupported({ path, method, isEncrypted }: ZipEntry): void {
  if (!isEncrypted && (method === STORED_METHOD || method === DEFLATE_METHOD)) return;
  throw new BackupError('unsupportedZip', `${path}: method ${method}, isEncrypted ${isEncrypted}`);
}

async function findDataOffset(source: ByteSource, entry: ZipEntry): Promise<number> {
  const header = await readRange(source, entry.localHeaderOffset, LOCAL_HEADER.sizeBytes);
  assertRecord(header, LOCAL_HEADER);
  return (
    entry.localHeaderOffset +
    LOCAL_HEADER.sizeBytes +
    readField(header, LOCAL_HEADER.nameLength) +
    readField(header, LOCAL_HEADER.extraLength)
  );
}

function createInflatingHandler({ path }: ZipEntry, onChunk: ChunkHandler): ChunkHandler {
  const inflatedChunks: Uint8Array[] = [];
  const inflate = new Inflate((chunk) => inflatedChunks.push(chunk));

  return async (deflatedChunk) => {
    try {
      inflate.push(deflatedChunk);
    } catch (error) {
      throw new BackupError('corrupt', `${path} has invalid deflate data`, { cause: error });
    }
    for (const chunk of inflatedChunks.splice(0)) await onChunk(chunk);
  };
}

/**
 * Passes at most `entry.sizeBytes` of content to `onChunk`. Rejects when the size or checksum
 * differs from the central directory's, so the content is valid only once this resolves.
 */
export async function readZipEntry(
  source: ByteSource,
  entry: ZipEntry,
  onChunk: ChunkHandler,
): Promise<void> {
  assertSupported(entry);
  let sizeBytes = 0;
  let crc32 = 0;

  async function handleContent(chunk: Uint8Array): Promise<void> {
    sizeBytes += chunk.length;
    if (sizeBytes > entry.sizeBytes) {
      throw new BackupError('corrupt', `${entry.path} exceeds its sizeBytes ${entry.sizeBytes}`);
    }
    // crc-32 returns a signed integer, and the header's is unsigned.
    crc32 = updateCrc32(chunk, crc32) >>> 0;
    await onChunk(chunk);
  }

  const range = { offset: await findDataOffset(source, entry), length: entry.compressedSizeBytes };
  if (entry.method === STORED_METHOD) {
    await readChunks(source, range, handleContent);
  } else {
    const deflatedRange = { ...range, chunkBytes: DEFLATED_CHUNK_BYTES };
    await readChunks(source, deflatedRange, createInflatingHandler(entry, handleContent));
  }

  if (sizeBytes !== entry.sizeBytes || crc32 !== entry.crc32) {
    throw new BackupError(
      'corrupt',
      `${entry.path} must have sizeBytes ${entry.sizeBytes} and crc32 ${entry.crc32}, got ${sizeBytes} and ${crc32}`,
    );
  }
}
