import type { CameraPermission, PhotoSource, PickedImage } from '@/core/dependencies/photoSource';

import type { Conditions } from '../conditions';

/** The camera and the library each return one image, whose URI comes from `getNextImageUri`. */
export function createFakePhotoSource(
  conditions: Conditions,
  getNextImageUri: () => Promise<string>,
): PhotoSource {
  function getCameraPermission(): Promise<CameraPermission> {
    return Promise.resolve(conditions.getValue().camera === 'denied' ? 'denied' : 'granted');
  }

  async function pickImages(): Promise<PickedImage[]> {
    return [{ uri: await getNextImageUri(), exif: null }];
  }

  return {
    getCameraPermission,
    requestCameraPermission: getCameraPermission,
    launchCamera: pickImages,
    launchLibrary: pickImages,
    getPendingImages: () => Promise.resolve([]),
  };
}
