import { createServices } from '@/services/createServices';

import { createTestServices } from '../support/createTestServices';

jest.useFakeTimers();

async function deleteOrphansAtNextLaunch(device) {
  jest.advanceTimersByTime(60_000);
  const { diskService } = await createServices(device);
  await diskService.deleteOrphanFiles();
}

it('deletes an unreferenced file from an earlier launch and keeps the referenced ones', async () => {
  const { device } = await createTestServices({
    plots: [{ photos: ['paddy1'], deedScans: ['deedPage1'] }],
  });
  await device.fileStore.openWriter('photos/orphan.jpg');

  await deleteOrphansAtNextLaunch(device);

  expect(device.listFilePaths()).toEqual(['photos/plot-1-photo-1.jpg', 'deeds/plot-1-page-1.jpg']);
});

it('keeps an unreferenced file from this launch', async () => {
  const { device, diskService } = await createTestServices();
  await device.fileStore.openWriter('photos/importing.jpg');

  await diskService.deleteOrphanFiles();

  expect(device.listFilePaths()).toEqual(['photos/importing.jpg']);
});

it("keeps an unfinished capture's photos", async () => {
  const { device, formService, attachmentService } = await createTestServices();
  const target = { screen: 'Capture', plotId: null, visitId: null } as const;
  await formService.storeForm({ id: 'form', target, values: {}, images: [], removedImageIds: [] });
  await attachmentService.addImages('camera', { kind: 'photo', formId: 'form', plotId: null });

  await deleteOrphansAtNextLaunch(device);

  expect(device.listFilePaths()).toEqual(['photos/id-2.jpg']);
});

it('reports the storage usage by kind', async () => {
  const { diskService } = await createTestServices({
    plots: [{ photos: ['paddy1', 'paddy2'], deedScans: ['deedPage1'] }],
  });

  expect(await diskService.getStorageUsage()).toMatchObject({
    photoBytes: 200_000,
    deedScanBytes: 100_000,
  });
});
