import {
  getCameraPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { photoSource } from '@/device/photoSource';

jest.mock('expo-image-picker');

const CANCELED_RESULT = { canceled: true, assets: null };
const PHOTO_RESULT = {
  canceled: false,
  assets: [{ uri: 'file:///cache/a.jpg', width: 4000, height: 3000, exif: { GPSLatitude: 18.9 } }],
};
const EXPECTED_IMAGES = [{ uri: 'file:///cache/a.jpg', exif: { GPSLatitude: 18.9 } }];

beforeEach(() => jest.clearAllMocks());

it('reads the camera permission', async () => {
  getCameraPermissionsAsync.mockResolvedValue({ status: 'undetermined' });

  expect(await photoSource.getCameraPermission()).toBe('undetermined');
});

it('returns the answer to the camera prompt', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ status: 'denied' });

  expect(await photoSource.requestCameraPermission()).toBe('denied');
});

it('returns a camera photo with its EXIF data', async () => {
  launchCameraAsync.mockResolvedValue(PHOTO_RESULT);

  expect(await photoSource.launchCamera()).toEqual(EXPECTED_IMAGES);
});

it('requests an uncompressed photo with EXIF data', async () => {
  launchCameraAsync.mockResolvedValue(PHOTO_RESULT);

  await photoSource.launchCamera();

  expect(launchCameraAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    quality: 1,
    exif: true,
  });
});

it('returns an empty list when the user cancels', async () => {
  launchCameraAsync.mockResolvedValue(CANCELED_RESULT);

  expect(await photoSource.launchCamera()).toEqual([]);
});

it('returns every photo picked from the library', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/a.heic' }, { uri: 'file:///cache/b.png' }],
  });

  expect(await photoSource.launchLibrary()).toEqual([
    { uri: 'file:///cache/a.heic', exif: null },
    { uri: 'file:///cache/b.png', exif: null },
  ]);
});

it('allows a multiple selection in the library', async () => {
  launchImageLibraryAsync.mockResolvedValue(CANCELED_RESULT);

  await photoSource.launchLibrary();

  expect(launchImageLibraryAsync.mock.lastCall[0].allowsMultipleSelection).toBe(true);
});

it('treats a launch while a picker is open as cancelled', async () => {
  launchCameraAsync.mockResolvedValue(PHOTO_RESULT);

  const results = await Promise.all([photoSource.launchCamera(), photoSource.launchLibrary()]);

  expect(results).toEqual([EXPECTED_IMAGES, []]);
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

it('launches again after a failed launch', async () => {
  launchCameraAsync.mockRejectedValueOnce(new Error('No camera')).mockResolvedValue(PHOTO_RESULT);
  await expect(photoSource.launchCamera()).rejects.toThrow('No camera');

  expect(await photoSource.launchCamera()).toEqual(EXPECTED_IMAGES);
});

describe('getPendingImages', () => {
  it('returns the photo of a destroyed activity', async () => {
    getPendingResultAsync.mockResolvedValue(PHOTO_RESULT);

    expect(await photoSource.getPendingImages()).toEqual(EXPECTED_IMAGES);
  });

  it.each([null, CANCELED_RESULT, { code: 'ERR_FAILED_TO_PICK_MEDIA', message: 'Failed' }])(
    'returns an empty list for %j',
    async (result) => {
      getPendingResultAsync.mockResolvedValue(result);

      expect(await photoSource.getPendingImages()).toEqual([]);
    },
  );

  it('returns an empty list when the pending file is unreadable', async () => {
    getPendingResultAsync.mockRejectedValue(new Error('Failed to read a file'));

    expect(await photoSource.getPendingImages()).toEqual([]);
  });
});
