import { randomBytes } from 'node:crypto';

import { Zip, zipSync } from 'fflate';

import { editCentralHeader, setDeclaredSize } from '@/__tests__/support/backup/editArchive';
import { createZipWriter } from '@/core/backup/zip/createZipWriter';
import { listZipEntries } from '@/core/backup/zip/listZipEntries';
import { readZipEntry } from '@/core/backup/zip/readZipEntry';

function createSource(bytes) {
  return {
    sizeBytes: bytes.length,
    readBytes: async (offset, length) => bytes.slice(offset, offset + length),
  };
}

async function writeZip(entries) {
  const chunks = [];
  const writer = createZipWriter(async (chunk) => void chunks.push(chunk));
  for (const [path, bytes] of entries) await writer.addEntry(path, createSource(bytes));
  await writer.writeCentralDirectory();
  return Buffer.concat(chunks);
}

async function readFirstEntry(archive, chunks = []) {
  const source = createSource(archive);
  const [entry] = await listZipEntries(source);
  await readZipEntry(source, entry, async (chunk) => void chunks.push(chunk));
  return Buffer.concat(chunks);
}

/** Returns an archive of 5 GB of zeros and one small entry, of which only the end is in memory. */
function createSparseZip64Source() {
  const zeros = new Uint8Array(1e6);
  const chunks = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  const largeEntry = { filename: 'large', compression: 0, size: 5e9, crc: 0 };
  zip.add(largeEntry);
  for (let count = 1; count <= 5000; count++) largeEntry.ondata(null, zeros, count === 5000);
  const smallEntry = { filename: 'small', compression: 0, size: 9, crc: 0xcbf43926 };
  zip.add(smallEntry);
  smallEntry.ondata(null, Buffer.from('123456789'), true);
  zip.end();

  const sizeBytes = chunks.reduce((total, chunk) => total + chunk.length, 0);
  const tail = createSource(Buffer.concat(chunks.slice(chunks.lastIndexOf(zeros))));
  const tailOffset = sizeBytes - tail.sizeBytes;
  return { sizeBytes, readBytes: (offset, length) => tail.readBytes(offset - tailOffset, length) };
}

describe('readZipEntry', () => {
  it.each([
    ['data descriptor', '504b0708'],
    ['local header', '504b0304'],
    ['end record', '504b0506'],
  ])('keeps a stored entry whole when it contains the %s signature', async (_name, signature) => {
    const hex = `ffd8${signature}${'00'.repeat(30)}ffd9`;
    const archive = await writeZip([['a.jpg', Buffer.from(hex, 'hex')]]);

    expect((await readFirstEntry(archive)).toString('hex')).toBe(hex);
  });

  it('reads a large entry in chunks of at most 256 KiB', async () => {
    const chunks = [];
    await readFirstEntry(await writeZip([['a.jpg', randomBytes(600_000)]]), chunks);

    expect(chunks.map((chunk) => chunk.length)).toEqual([262_144, 262_144, 75_712]);
  });

  it('inflates an entry that spans several chunks', async () => {
    const content = Buffer.concat([
      randomBytes(100_000),
      Buffer.from(randomBytes(200_000).toString('hex')),
    ]);

    expect((await readFirstEntry(zipSync({ a: new Uint8Array(content) }))).equals(content)).toBe(
      true,
    );
  });

  it('passes on no bytes beyond the declared size', async () => {
    const archive = setDeclaredSize(zipSync({ 'a.jpg': new Uint8Array(1e6) }), 'a.jpg', 10);
    const chunks = [];

    await expect(readFirstEntry(archive, chunks)).rejects.toMatchObject({ reason: 'corrupt' });
    expect(chunks).toEqual([]);
  });

  it('rejects content that is shorter than its declared size', async () => {
    const archive = setDeclaredSize(await writeZip([['a.jpg', randomBytes(9)]]), 'a.jpg', 10);

    await expect(readFirstEntry(archive)).rejects.toMatchObject({ reason: 'corrupt' });
  });

  it.each([
    ['invalid deflate data', (header) => header.writeUInt16LE(8, 10), 'corrupt'],
    ['the LZMA method', (header) => header.writeUInt16LE(14, 10), 'unsupportedZip'],
    ['encryption', (header) => header.writeUInt16LE(1, 8), 'unsupportedZip'],
    ['an offset beyond the file', (header) => header.writeUInt32LE(1e9, 42), 'corrupt'],
  ])('rejects an entry with %s', async (_name, mutate, reason) => {
    const archive = await writeZip([['a.jpg', Buffer.alloc(9, 0xff)]]);

    await expect(readFirstEntry(editCentralHeader(archive, 'a.jpg', mutate))).rejects.toMatchObject(
      { reason },
    );
  });
});

describe('ZIP64', () => {
  it('writes and lists more than 65,535 entries', async () => {
    const entries = Array.from({ length: 65_536 }, (_, index) => [`${index}`, new Uint8Array()]);

    expect(await listZipEntries(createSource(await writeZip(entries)))).toHaveLength(65_536);
  });

  it('reads an entry that starts beyond 4 GiB', async () => {
    const source = createSparseZip64Source();
    const [, entry] = await listZipEntries(source);
    const chunks = [];
    await readZipEntry(source, entry, async (chunk) => void chunks.push(chunk));

    expect(entry.localHeaderOffset).toBe(5_000_000_059);
    expect(Buffer.concat(chunks).toString()).toBe('123456789');
  });
});
