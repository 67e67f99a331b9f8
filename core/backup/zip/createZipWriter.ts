import { buf as updateCrc32 } from 'crc-32';
import { Zip, type ZipInputFile } from 'fflate';

import { type ByteSource, type ChunkHandler, readChunks } from './readChunks';
import { STORED_METHOD } from './zipRecords';

interface ZipWriter {
  /** Stores `source` uncompressed. Await each call before the next. */
  addEntry: (path: string, source: ByteSource) => Promise<void>;
  writeCentralDirectory: () => Promise<void>;
}

/** Streams an archive to `onChunk`. It uses ZIP64 above 4 GiB or 65,535 entries. */
export function createZipWriter(onChunk: ChunkHandler): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    if (chunk.length > 0) pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await onChunk(chunk);
  }

  return {
    async addEntry(path, source) {
      // Replaces fflate's `ZipPassThrough`, whose checksum takes 1.8 times as long without a JIT compiler.
      const entry: ZipInputFile = { filename: path, compression: STORED_METHOD, size: 0, crc: 0 };
      zip.add(entry);
      const emitData = entry.ondata!;

      await readChunks(source, { offset: 0, length: source.sizeBytes }, (chunk) => {
        entry.size += chunk.length;
        entry.crc = updateCrc32(chunk, entry.crc);
        emitData(null, chunk as Uint8Array<ArrayBuffer>, false);
        return flushChunks();
      });
      emitData(null, new Uint8Array(), true);
      await flushChunks();
    },

    writeCentralDirectory() {
      zip.end();
      return flushChunks();
    },
  };
}
