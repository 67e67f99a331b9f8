import { StorageFullError } from '@/core/storage/StorageFullError';
import { writeWholeFile } from '@/dev/fakes/writeWholeFile';

import { createTestServices } from '../support/createTestServices';

const PHOTO_REQUEST = { kind: 'photo', formId: null, plotId: 'plot-1' } as const;

it('stores a path relative to the sandbox', async () => {
  const { device, attachmentService } = await createTestServices({ plots: [{}] });

  await attachmentService.addImages('camera', PHOTO_REQUEST);

  expect(device.listRows('photos')).toMatchObject([{ filePath: 'photos/id-2.jpg' }]);
});

it("deletes the picker's and the encoder's cache files", async () => {
  const { device, attachmentService } = await createTestServices({ plots: [{}] });

  await attachmentService.addImages('camera', PHOTO_REQUEST);

  expect(device.listFilePaths()).toEqual(['photos/id-2.jpg']);
});

it('encodes at quality 0.8', async () => {
  const { device, attachmentService } = await createTestServices({ plots: [{}] });
  const encodeJpeg = jest.spyOn(device.imageEncoder, 'encodeJpeg');

  await attachmentService.addImages('library', PHOTO_REQUEST);

  expect(encodeJpeg).toHaveBeenCalledWith(
    expect.any(String),
    expect.objectContaining({ quality: 0.8 }),
  );
});

it('adds a deed scan after the last page', async () => {
  const { device, attachmentService } = await createTestServices({
    plots: [{ deedScans: ['deedPage1'] }],
  });

  await attachmentService.addImages('camera', { ...PHOTO_REQUEST, kind: 'deedScan' });

  expect(device.listRows('deedScans')).toMatchObject([{ pageNo: 1 }, { pageNo: 2 }]);
});

it('keeps the other images when one cannot be decoded', async () => {
  const { device, attachmentService } = await createTestServices({ plots: [{}] });
  const pickedImages = [
    ...(await device.photoSource.launchCamera()),
    ...(await device.photoSource.launchCamera()),
  ];
  jest.spyOn(device.photoSource, 'launchLibrary').mockResolvedValue(pickedImages);
  jest.spyOn(device.imageEncoder, 'encodeJpeg').mockRejectedValueOnce(new Error('unknown format'));

  const { error } = await attachmentService.addImages('library', PHOTO_REQUEST);

  expect(error).toEqual(new Error('unknown format'));
  expect(device.listRows('photos')).toHaveLength(1);
});

it('treats a truncated JPEG as a full disk and keeps no file', async () => {
  const { device, attachmentService } = await createTestServices({ plots: [{}] });
  const uri = await writeWholeFile(
    await device.fileStore.openWriter('picker/truncated.jpg'),
    Uint8Array.of(0xff, 0xd8, 0x01),
  );
  jest.spyOn(device.imageEncoder, 'encodeJpeg').mockResolvedValue({ uri, width: 10, height: 10 });

  const { error } = await attachmentService.addImages('camera', PHOTO_REQUEST);

  expect(error).toBeInstanceOf(StorageFullError);
  expect(device.listFilePaths()).toEqual([]);
});

it('recognises a disk that fills up during the write, whatever the error message', async () => {
  const { device, attachmentService } = await createTestServices({ plots: [{}] });
  jest.spyOn(device.fileStore, 'importFile').mockImplementation(async () => {
    jest.spyOn(device.fileStore, 'getFreeSpaceBytes').mockReturnValue(0);
    throw new Error('ไม่สามารถบันทึกไฟล์ได้');
  });

  const { error } = await attachmentService.addImages('camera', PHOTO_REQUEST);

  expect(error).toBeInstanceOf(StorageFullError);
});

it('reports a full database even when the imported file cannot be deleted', async () => {
  const { device, attachmentService } = await createTestServices({ plots: [{}] });
  device.fileStore.deleteCacheFile = async () => device.setConditions({ storage: 'full' });
  jest.spyOn(device.fileStore, 'deleteFiles').mockRejectedValue(new Error('I/O error'));

  await expect(attachmentService.addImages('camera', PHOTO_REQUEST)).rejects.toThrow(
    StorageFullError,
  );
});

it('does not ask for a pending image when no picker was open', async () => {
  const { device, attachmentService } = await createTestServices({ plots: [{}] });
  await attachmentService.addImages('camera', PHOTO_REQUEST);
  const getPendingImages = jest.spyOn(device.photoSource, 'getPendingImages');

  await attachmentService.recoverPendingImages();

  expect(getPendingImages).not.toHaveBeenCalled();
});
