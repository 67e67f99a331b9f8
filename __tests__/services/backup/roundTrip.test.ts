import { strToU8, unzipSync } from 'fflate';

import {
  backUpDiary,
  createArchive,
  getDiaryState,
  restoreArchive,
} from '@/__tests__/support/backup/backupHarness';
import { createSmallSeed } from '@/__tests__/support/backup/createSmallSeed';
import {
  editEntries,
  readBackupFixture,
  readDocument,
  renameEntries,
} from '@/__tests__/support/backup/editArchive';
import { createTestServices } from '@/__tests__/support/createTestServices';
import { createSampleSeed } from '@/dev/seeds/createNamedSeed';

it('restores the sample diary on an empty phone with equal records and identical files', async () => {
  const source = await createTestServices({ seed: createSampleSeed() });
  const target = await createTestServices();

  await restoreArchive(target, await backUpDiary(source));

  expect(getDiaryState(target.device)).toEqual(getDiaryState(source.device));
});

it('keeps multi-byte text that spans chunk boundaries', async () => {
  const notes = 'ที่ดิน土地🌾"\\\n'.repeat(40_000);
  const target = await createTestServices();

  await restoreArchive(target, await createArchive({ plots: [{ notes }] }));

  expect(target.device.listRows('plots')[0].notes).toBe(notes);
});

it.each([
  ['with deflate', (entries) => entries],
  [
    'by macOS, in an enclosing directory',
    (entries) => ({
      'สำรอง/': new Uint8Array(),
      'สำรอง/photos/': new Uint8Array(),
      'สำรอง/.DS_Store': strToU8('metadata'),
      '__MACOSX/สำรอง/._diary.json': strToU8('metadata'),
      ...renameEntries(entries, (path) => `สำรอง/${path}`),
    }),
  ],
  [
    'by Windows, with backslashes',
    (entries) => ({
      'desktop.ini': strToU8('metadata'),
      ...renameEntries(entries, (path) => path.replace('/', '\\')),
    }),
  ],
])('restores an archive that was zipped again %s', async (_name, edit) => {
  const source = await createTestServices({ seed: createSmallSeed() });
  const target = await createTestServices();

  await restoreArchive(target, editEntries(await backUpDiary(source), edit));

  expect(getDiaryState(target.device)).toEqual(getDiaryState(source.device));
});

describe.each(['version-1.zip', 'version-1-info-zip.zip'])('the fixture %s', (fileName) => {
  const expectedArchive = readBackupFixture('version-1.zip');

  async function restoreFixture() {
    const target = await createTestServices();
    const result = await restoreArchive(target, readBackupFixture(fileName));
    return { result, newArchive: await backUpDiary(target) };
  }

  it('restores every record type and the settings', async () => {
    expect((await restoreFixture()).result).toMatchObject({
      addedCounts: { plots: 3, visits: 2, photos: 3, deedScans: 2, plans: 1 },
      settings: {
        language: 'th',
        region: 'TH',
        currency: 'USD',
        unitSystem: 'metric',
        calendar: 'gregorian',
        sortOrder: 'rating',
        lastBackupAt: '2027-01-02T12:00:00.000Z',
      },
    });
  });

  it('restores every field', async () => {
    const { newArchive } = await restoreFixture();

    expect(readDocument(newArchive).records).toMatchObject(readDocument(expectedArchive).records);
  });

  it('restores every image', async () => {
    const { newArchive } = await restoreFixture();
    const options = { filter: ({ name }) => name.endsWith('.jpg') };

    expect(unzipSync(newArchive, options)).toEqual(unzipSync(expectedArchive, options));
  });
});
