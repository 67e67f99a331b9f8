import { Mutex } from 'async-mutex';
import {
  getCameraPermissionsAsync,
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { PhotoSource, PickedImage } from '@/core/dependencies/photoSource';

// A quality below 1 makes Android decode and encode the photo once more before `imageEncoder` does.
const CAMERA_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1, exif: true };
const LIBRARY_OPTIONS: ImagePickerOptions = {
  ...CAMERA_OPTIONS,
  allowsMultipleSelection: true,
  orderedSelection: true,
};

const pickerMutex = new Mutex();

function getPickedImages({ assets }: ImagePickerResult): PickedImage[] {
  return (assets ?? []).map(({ uri, exif }) => ({ uri, exif: exif ?? null }));
}

async function launchPicker(launch: () => Promise<ImagePickerResult>): Promise<PickedImage[]> {
  // On iOS a concurrent launch replaces the first one's promise, which then never settles.
  if (pickerMutex.isLocked()) return [];
  return getPickedImages(await pickerMutex.runExclusive(launch));
}

export const photoSource: PhotoSource = {
  getCameraPermission: async () => (await getCameraPermissionsAsync()).status,
  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).status,
  launchCamera: () => launchPicker(() => launchCameraAsync(CAMERA_OPTIONS)),
  launchLibrary: () => launchPicker(() => launchImageLibraryAsync(LIBRARY_OPTIONS)),

  async getPendingImages() {
    // The call rejects when the picker's cache file no longer exists, so nothing can be recovered.
    const result = await getPendingResultAsync().catch(() => null);
    return result && 'assets' in result ? getPickedImages(result) : [];
  },
};
