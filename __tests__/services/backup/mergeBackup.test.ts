import {
  BACKUP_SETTINGS,
  backUpDiary,
  getDiaryState,
  previewArchive,
  restoreArchive,
} from '@/__tests__/support/backup/backupHarness';
import { createSmallSeed } from '@/__tests__/support/backup/createSmallSeed';
import { editDocument, readDocument } from '@/__tests__/support/backup/editArchive';
import { createTestServices } from '@/__tests__/support/createTestServices';
import { writeWholeFile } from '@/dev/fakes/writeWholeFile';

let services;
let device;
let archive;

function listIds(table) {
  return device.listRows(table).map((row) => row.id);
}

beforeEach(async () => {
  services = await createTestServices({ seed: createSmallSeed() });
  device = services.device;
  archive = await backUpDiary(services);
});

it('previews what the archive holds and what the diary lacks', async () => {
  await services.plotService.deletePlot('plot-1');

  expect(await previewArchive(services, archive)).toMatchObject({
    counts: { plots: 2, visits: 1, photos: 2, deedScans: 2, plans: 1 },
    addedCounts: { plots: 1, visits: 1, photos: 2, deedScans: 2, plans: 0 },
  });
});

it('changes nothing when it is restored twice', async () => {
  const target = await createTestServices();
  await restoreArchive(target, archive);
  const restoredState = getDiaryState(target.device);

  await restoreArchive(target, archive);

  expect(getDiaryState(target.device)).toEqual(restoredState);
});

it('keeps a record that was edited after the backup', async () => {
  device.engine.run("UPDATE plots SET name = 'Edited' WHERE id = 'plot-1'");

  await restoreArchive(services, archive);

  expect(device.listRows('plots')[0].name).toBe('Edited');
});

it('keeps a plot that the archive lacks', async () => {
  const target = await createTestServices({ plots: [{ id: 'local' }] });

  await restoreArchive(target, archive);

  expect(target.device.listRows('plots').map((row) => row.id)).toEqual([
    'local',
    'plot-1',
    'plot-2',
  ]);
});

it('adds a deleted visit and its photo to a stored plot', async () => {
  await services.visitService.deleteVisit('plot-1-visit-1');

  await restoreArchive(services, archive);

  expect(listIds('visits')).toEqual(['plot-1-visit-1']);
  expect(device.listRows('photos').at(-1).visitId).toBe('plot-1-visit-1');
});

it('adds photos after the stored ones, so the thumbnail stays', async () => {
  await services.attachmentService.deleteImage('plot-1', 'photo', 'plot-1-visit-1-photo-1');

  await restoreArchive(services, archive);

  expect(listIds('photos')).toEqual(['plot-1-photo-1', 'plot-1-visit-1-photo-1']);
});

it('numbers an added deed page after the stored pages', async () => {
  await services.attachmentService.deleteImage('plot-1', 'deedScan', 'plot-1-page-1');

  await restoreArchive(services, archive);

  expect(device.listRows('deedScans')).toMatchObject([
    { id: 'plot-1-page-2', pageNo: 1 },
    { id: 'plot-1-page-1', pageNo: 2 },
  ]);
});

it('adds no stop to a stored plan', async () => {
  await services.plotService.deletePlot('plot-2');

  await restoreArchive(services, archive);

  expect(listIds('planStops')).toEqual(['stop-1']);
});

it('adds a deleted plan with all its stops', async () => {
  device.engine.run('DELETE FROM plans');

  await restoreArchive(services, archive);

  expect(listIds('planStops')).toEqual(['stop-1', 'stop-2']);
});

it('adds the missing file of a stored photo', async () => {
  const completeState = getDiaryState(device);
  device.files.delete('photos/plot-1-photo-1.jpg');

  await restoreArchive(services, archive);

  expect(getDiaryState(device)).toEqual(completeState);
});

it('uses a new file path instead of overwriting a file', async () => {
  const filePath = 'photos/plot-1-photo-1.jpg';
  const photoHash = getDiaryState(device).fileHashes[filePath];
  await services.attachmentService.deleteImage('plot-1', 'photo', 'plot-1-photo-1');
  await writeWholeFile(await device.fileStore.openWriter(filePath), new Uint8Array(9));
  const { fileHashes } = getDiaryState(device);

  await restoreArchive(services, archive);

  const newFilePath = device.listRows('photos').at(-1).filePath;
  expect(newFilePath).not.toBe(filePath);
  expect(getDiaryState(device).fileHashes).toEqual({ ...fileHashes, [newFilePath]: photoHash });
});

it('ignores a field that the format does not define', async () => {
  const target = await createTestServices();

  await restoreArchive(
    target,
    editDocument(archive, ({ records }) => (records.plots[0].colour = 'red')),
  );

  expect(target.device.listRows('plots')).toEqual(device.listRows('plots'));
});

describe('settings', () => {
  it('are returned for an empty diary, with the date of the backup', async () => {
    const { settings } = await restoreArchive(await createTestServices(), archive);

    expect(settings).toEqual({ ...BACKUP_SETTINGS, lastBackupAt: readDocument(archive).createdAt });
  });

  it.each([
    ['plots', 'DELETE FROM plans'],
    ['a plan', 'DELETE FROM plots'],
  ])('are not returned for a diary with only %s', async (_name, statement) => {
    device.engine.run(statement);

    expect((await restoreArchive(services, archive)).settings).toBeNull();
  });
});
