import type { FileStore } from '@/core/dependencies/fileStore';
import type { PickedImage } from '@/core/dependencies/photoSource';
import { readExifCoordinates, readExifDate } from '@/core/images/exif';
import { getImageFilePath, type ImageKind, type ImportedImage } from '@/core/images/image';
import { JPEG_OPTIONS } from '@/core/images/jpegOptions';
import { StorageFullError } from '@/core/storage/StorageFullError';

import { discardCacheFile, runAndClose, runOrDiscardFile } from './fileCleanup';
import { runWithSpaceCheck } from './runWithSpaceCheck';
import type { ServiceContext } from './serviceContext';

const JPEG_END_MARKER = [0xff, 0xd9];

export interface ImportResult {
  images: ImportedImage[];
  /** The last failure, or null when every image was imported. */
  error: unknown;
}

/** On a full disk, Android's encoder reports success and leaves a truncated file. */
async function assertCompleteJpeg(fileStore: FileStore, uri: string): Promise<void> {
  const reader = await fileStore.openReader(uri);
  await runAndClose(reader, async () => {
    const offset = Math.max(0, reader.sizeBytes - JPEG_END_MARKER.length);
    const lastBytes = await reader.readBytes(offset, JPEG_END_MARKER.length);
    if (JPEG_END_MARKER.every((byte, index) => lastBytes[index] === byte)) return;
    throw new StorageFullError(`JPEG of ${reader.sizeBytes} bytes has no end marker: ${uri}`);
  });
}

async function convertImage(
  { fileStore, imageEncoder, generateId }: ServiceContext,
  { uri, exif }: PickedImage,
  kind: ImageKind,
): Promise<ImportedImage> {
  const id = generateId();
  const filePath = getImageFilePath(kind, id);
  const jpeg = await imageEncoder.encodeJpeg(uri, JPEG_OPTIONS);
  await runOrDiscardFile(fileStore, jpeg.uri, async () => {
    await assertCompleteJpeg(fileStore, jpeg.uri);
    await fileStore.importFile(jpeg.uri, filePath);
  });

  const takenAt = readExifDate(exif ?? {}) ?? new Date();
  const coordinates = readExifCoordinates(exif ?? {}) ?? { lat: null, lng: null };
  const { width, height } = jpeg;
  return { id, filePath, width, height, takenAt: takenAt.toISOString(), ...coordinates };
}

/** Downscales the images into the sandbox. One failure does not lose the other images. */
export async function importImages(
  context: ServiceContext,
  pickedImages: PickedImage[],
  kind: ImageKind,
): Promise<ImportResult> {
  const { fileStore } = context;
  const result: ImportResult = { images: [], error: null };
  // One at a time: a 50-megapixel image takes about 200 MB once decoded.
  for (const pickedImage of pickedImages) {
    try {
      const image = await runWithSpaceCheck(fileStore, () =>
        convertImage(context, pickedImage, kind),
      );
      result.images.push(image);
    } catch (error) {
      result.error = error;
    }
    await discardCacheFile(fileStore, pickedImage.uri);
  }
  return result;
}
