import { strToU8, zipSync } from 'fflate';

import {
  createArchive,
  getDiaryState,
  previewArchive,
  restoreArchive,
} from '@/__tests__/support/backup/backupHarness';
import { createSmallSeed } from '@/__tests__/support/backup/createSmallSeed';
import {
  addEntry,
  editDocument,
  editEntries,
  flipEntryByte,
  setDeclaredSize,
} from '@/__tests__/support/backup/editArchive';
import { createTestServices } from '@/__tests__/support/createTestServices';

const LAST_IMAGE_PATH = 'deeds/plot-1-page-2.jpg';

let archive;
let target;

/** Asserts that the diary and the disk are unchanged, and returns the error. */
async function getRestoreError(bytes) {
  const initialState = getDiaryState(target.device);
  const error = await restoreArchive(target, bytes).catch((rejection) => rejection);
  expect(getDiaryState(target.device)).toEqual(initialState);
  return error;
}

function addStops({ plots, planStops }, stopCount) {
  for (let index = 0; index < stopCount; index++) {
    plots.push({ ...plots[1], id: `added-${index}` });
    planStops.push({ ...planStops[1], id: `added-${index}`, plotId: `added-${index}` });
  }
}

beforeAll(async () => {
  archive = await createArchive({ seed: createSmallSeed() });
});

beforeEach(async () => {
  target = await createTestServices({ plots: [{ id: 'local', photos: ['meadow1'] }] });
});

it.each([
  ['an empty file', 'notBackup', () => new Uint8Array()],
  ['a file that is not a ZIP', 'notBackup', () => strToU8('%PDF-1.7'.repeat(20))],
  ['an empty ZIP', 'notBackup', () => zipSync({})],
  ["another app's ZIP", 'notBackup', () => zipSync({ 'notes.txt': strToU8('text') })],
  ["another app's diary.json", 'notBackup', () => zipSync({ 'diary.json': strToU8('{}') })],
  ['half an archive', 'truncated', () => archive.slice(0, archive.length / 2)],
  ['an archive without its last byte', 'truncated', () => archive.slice(0, -1)],
  ['an archive without its first bytes', 'corrupt', () => archive.slice(100)],
  ['a flipped byte in the last image', 'corrupt', () => flipEntryByte(archive, LAST_IMAGE_PATH)],
  ['a flipped byte in the document', 'corrupt', () => flipEntryByte(archive, 'diary.json')],
  ['a document that is not JSON', 'corrupt', () => addEntry(archive, 'diary.json')],
  [
    'a missing image entry',
    'corrupt',
    () => editEntries(archive, ({ [LAST_IMAGE_PATH]: _omitted, ...entries }) => entries),
  ],
  [
    'a newer format',
    'newerVersion',
    () => editDocument(archive, (document) => Object.assign(document, { version: 2, records: [] })),
  ],
  [
    'a newer format with a new directory',
    'newerVersion',
    () => editDocument(addEntry(archive, 'audio/1.m4a'), (document) => (document.version = 2)),
  ],
  ['a document above 64 MB', 'tooLarge', () => setDeclaredSize(archive, 'diary.json', 64e6 + 1)],
])('refuses %s as %s', async (_name, reason, createBytes) => {
  expect(await getRestoreError(createBytes())).toMatchObject({ reason });
});

it('refuses images above 100 GB in total', async () => {
  const paths = Array.from({ length: 25 }, (_, index) => `photos/large-${index}.jpg`);
  const emptyEntries = Object.fromEntries(paths.map((path) => [path, new Uint8Array()]));
  let bytes = editEntries(archive, (entries) => ({ ...entries, ...emptyEntries }));
  for (const path of paths) bytes = setDeclaredSize(bytes, path, 4e9);

  expect(await getRestoreError(bytes)).toMatchObject({ reason: 'tooLarge' });
});

it.each([
  '../a.jpg',
  'photos/../../a.jpg',
  'photos\\..\\..\\a.jpg',
  '/photos/a.jpg',
  'C:/a.jpg',
  'SQLite/diary.db',
])('refuses the entry path %s', async (path) => {
  expect(await getRestoreError(addEntry(archive, path))).toMatchObject({
    reason: 'unexpectedPath',
  });
});

it.each([
  ['a path as an ID', ({ photos }) => (photos[0].id = '../a'), 'photos[0].id'],
  [
    'a file path outside the sandbox',
    ({ photos }) => (photos[0].filePath = 'photos/../a.jpg'),
    'photos[0].filePath',
  ],
  ['a rating of 6', ({ visits }) => (visits[0].rating = 6), 'visits[0].rating'],
  ['a repeated ID', ({ plots }) => plots.push(plots[0]), 'plots.id must be unique'],
  [
    'a shared file',
    ({ photos }) => (photos[0].filePath = photos[1].filePath),
    'filePath must be unique',
  ],
  ['an unknown plot', ({ visits }) => (visits[0].plotId = 'local'), 'unknown plotId local'],
  [
    "another plot's visit as a photo's owner",
    ({ photos }) => (photos[0].plotId = 'plot-2'),
    'outside plot plot-2',
  ],
  ['an unknown plan', ({ plans }) => plans.pop(), 'unknown planId plan-1'],
  ['a repeated stop', ({ planStops }) => (planStops[1].plotId = 'plot-1'), 'plot-1 twice'],
  ['26 stops in a plan', (records) => addStops(records, 24), 'over 25 stops'],
])('refuses a document with %s', async (_name, mutateRecords, expectedMessage) => {
  const error = await getRestoreError(
    editDocument(archive, ({ records }) => mutateRecords(records)),
  );

  expect(error).toMatchObject({
    reason: 'corrupt',
    message: expect.stringContaining(expectedMessage),
  });
});

it('refuses to start without enough free space', async () => {
  target.device.fileStore.getFreeSpaceBytes = () => 20_300_000;

  expect(await getRestoreError(archive)).toMatchObject({ name: 'InsufficientSpaceError' });
});

it('reports a disk that fills while it extracts', async () => {
  target.device.fileStore.importFile = async () => {
    target.device.setConditions({ storage: 'full' });
    throw new Error('localised native message');
  };

  expect(await getRestoreError(archive)).toMatchObject({ name: 'StorageFullError' });
});

it('finds a flipped byte in an image that the diary already has', async () => {
  const source = await createTestServices({ seed: createSmallSeed() });

  await expect(
    previewArchive(source, flipEntryByte(archive, LAST_IMAGE_PATH)),
  ).rejects.toMatchObject({ reason: 'corrupt' });
});
