import { unzipSync } from 'fflate';

import {
  BACKUP_SETTINGS,
  backUpDiary,
  getDiaryState,
  restoreArchive,
  TASK_OPTIONS,
} from '@/__tests__/support/backup/backupHarness';
import { createSmallSeed } from '@/__tests__/support/backup/createSmallSeed';
import { readDocument } from '@/__tests__/support/backup/editArchive';
import { createTestServices } from '@/__tests__/support/createTestServices';
import { StorageFullError } from '@/core/storage/StorageFullError';
import { writeWholeFile } from '@/dev/fakes/writeWholeFile';

let services;
let device;

function createBackup(options = {}) {
  return services.backupService.createBackup(BACKUP_SETTINGS, { ...TASK_OPTIONS, ...options });
}

function listArchivePaths() {
  return device.listFilePaths().filter((filePath) => filePath.endsWith('.zip'));
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 6, 12), doNotFake: ['setTimeout'] });
  services = await createTestServices({ seed: createSmallSeed() });
  device = services.device;
});

it('stores the document and each image uncompressed', async () => {
  const methodsByPath = {};
  unzipSync(await backUpDiary(services), {
    filter: ({ name, compression }) => void (methodsByPath[name] = compression),
  });

  expect(methodsByPath).toEqual({
    'diary.json': 0,
    'photos/plot-1-visit-1-photo-1.jpg': 0,
    'photos/plot-1-photo-1.jpg': 0,
    'deeds/plot-1-page-1.jpg': 0,
    'deeds/plot-1-page-2.jpg': 0,
  });
});

it('names the format and its version in the document', async () => {
  expect(readDocument(await backUpDiary(services))).toMatchObject({
    format: 'land-plot-diary',
    version: 1,
    appVersion: '1.0.0',
  });
});

it('omits a file that no record references', async () => {
  await writeWholeFile(await device.fileStore.openWriter('photos/orphan.jpg'), new Uint8Array(9));

  expect(Object.keys(unzipSync(await backUpDiary(services)))).not.toContain('photos/orphan.jpg');
});

it('reads one snapshot when a plot is deleted between two tables', async () => {
  const selectRows = device.engine.all.bind(device.engine);
  jest.spyOn(device.engine, 'all').mockImplementationOnce((...query) => {
    services.plotService.deletePlot('plot-2');
    return selectRows(...query);
  });

  const { records } = readDocument(await backUpDiary(services));

  expect(records.planStops).toHaveLength(2);
  expect(device.listRows('planStops')).toHaveLength(1);
});

describe('with a missing image file', () => {
  beforeEach(() => {
    device.files.delete('deeds/plot-1-page-1.jpg');
  });

  it('counts the omitted image', async () => {
    expect(await createBackup()).toMatchObject({ missingImageCount: 1, counts: { deedScans: 1 } });
  });

  it('writes an archive that restores without a gap in the page numbers', async () => {
    const target = await createTestServices();
    await restoreArchive(target, await backUpDiary(services));

    expect(target.device.listRows('deedScans')).toMatchObject([{ id: 'plot-1-page-2', pageNo: 1 }]);
  });
});

it('keeps an earlier archive, which the receiving app can still be reading', async () => {
  await createBackup();
  jest.setSystemTime(new Date(2027, 0, 6, 12, 0, 30));
  await createBackup();

  expect(listArchivePaths()).toEqual([
    'cache/land-plot-diary-2027-01-06-120000.zip',
    'cache/land-plot-diary-2027-01-06-120030.zip',
  ]);
});

it('reports progress that rises to 100%', async () => {
  const percents = [];
  await createBackup({ onProgress: (percent) => percents.push(percent) });

  expect([...new Set(percents.map((percent) => Math.round(percent / 25) * 25))]).toEqual([
    0, 25, 50, 75, 100,
  ]);
});

it('deletes the partial archive when it is aborted', async () => {
  const initialState = getDiaryState(device);
  const controller = new AbortController();
  const onProgress = (percent) => percent > 50 && controller.abort();

  await expect(createBackup({ signal: controller.signal, onProgress })).rejects.toThrow('aborted');
  expect(getDiaryState(device)).toEqual(initialState);
});

it('refuses to start without enough free space', async () => {
  device.fileStore.getFreeSpaceBytes = () => 20_300_000;

  await expect(createBackup()).rejects.toMatchObject({ name: 'InsufficientSpaceError' });
  expect(listArchivePaths()).toEqual([]);
});

it('reports a disk that fills while it writes', async () => {
  device.fileStore.openReader = async () => {
    device.setConditions({ storage: 'full' });
    throw new Error('localised native message');
  };

  await expect(createBackup()).rejects.toThrow(StorageFullError);
});

it('refuses images beyond the size limit of a restore', async () => {
  jest
    .spyOn(device.fileStore, 'listFiles')
    .mockResolvedValueOnce([{ filePath: 'photos/plot-1-photo-1.jpg', sizeBytes: 100e9 }]);

  await expect(createBackup()).rejects.toMatchObject({ reason: 'tooLarge' });
});

it('refuses a record that a restore would refuse', async () => {
  device.engine.run("UPDATE plots SET status = 'unknown'");

  await expect(createBackup()).rejects.toMatchObject({ name: 'ZodError' });
  expect(listArchivePaths()).toEqual([]);
});
