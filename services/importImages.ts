import type { FileStore } from '@/core/dependencies/fileStore';
import type { PickedImage } from '@/core/dependencies/photoSource';
import { readExifCoordinates, readExifDate } from '@/core/images/exif';
import { getImageFilePath, type ImageKind, type ImportedImage } from '@/core/images/image';
import { JPEG_OPTIONS } from '@/core/images/jpegOptions';
import { StorageFullError } from '@/core/storage/StorageFullError';

import type { ServiceContext } from './serviceContext';

/** Enough for one downscaled JPEG and the rows that reference it. */
const MIN_FREE_SPACE_BYTES = 10_000_000;
const JPEG_END_MARKER = [0xff, 0xd9];

export interface ImportResult {
  images: ImportedImage[];
  /** The last failure, or null when every image was imported. */
  error: unknown;
}

function assertFreeSpace(fileStore: FileStore): void {
  const freeSpaceBytes = fileStore.getFreeSpaceBytes();
  if (freeSpaceBytes >= MIN_FREE_SPACE_BYTES) return;
  throw new StorageFullError(
    `freeSpaceBytes must be >= ${MIN_FREE_SPACE_BYTES}, got ${freeSpaceBytes}`,
  );
}

/** On a full disk, Android's encoder reports success and leaves a truncated file. */
async function assertCompleteJpeg(fileStore: FileStore, uri: string): Promise<void> {
  const reader = await fileStore.openReader(uri);
  try {
    const offset = Math.max(0, reader.sizeBytes - JPEG_END_MARKER.length);
    const lastBytes = await reader.readBytes(offset, JPEG_END_MARKER.length);
    if (JPEG_END_MARKER.every((byte, index) => lastBytes[index] === byte)) return;
    throw new StorageFullError(`JPEG of ${reader.sizeBytes} bytes has no end marker: ${uri}`);
  } finally {
    await reader.close();
  }
}

async function convertImage(
  { fileStore, imageEncoder, generateId }: ServiceContext,
  { uri, exif }: PickedImage,
  kind: ImageKind,
): Promise<ImportedImage> {
  const id = generateId();
  const filePath = getImageFilePath(kind, id);
  const jpeg = await imageEncoder.encodeJpeg(uri, JPEG_OPTIONS);
  try {
    await assertCompleteJpeg(fileStore, jpeg.uri);
    await fileStore.importFile(jpeg.uri, filePath);
  } catch (error) {
    await fileStore.deleteCacheFile(jpeg.uri);
    throw error;
  }

  const takenAt = readExifDate(exif ?? {}) ?? new Date();
  const coordinates = readExifCoordinates(exif ?? {}) ?? { lat: null, lng: null };
  const { width, height } = jpeg;
  return { id, filePath, width, height, takenAt: takenAt.toISOString(), ...coordinates };
}

/** The native modules have no error code for a full disk, so this checks before and after. */
export async function runWithSpaceCheck<Result>(
  fileStore: FileStore,
  operation: () => Promise<Result>,
): Promise<Result> {
  assertFreeSpace(fileStore);
  try {
    return await operation();
  } catch (error) {
    assertFreeSpace(fileStore);
    throw error;
  }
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
    // The system clears the cache by itself, so a leftover file does not fail the import.
    await fileStore.deleteCacheFile(pickedImage.uri).catch(() => {});
  }
  return result;
}
