import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator';

import type { EncodedImage, ImageEncoder, ImageSize } from '@/core/dependencies/photoSource';

async function measureImage(context: ImageManipulatorContext): Promise<ImageSize> {
  const image = await context.renderAsync();
  const size = { width: image.width, height: image.height };
  image.release();
  return size;
}

async function saveJpeg(context: ImageManipulatorContext, quality: number): Promise<EncodedImage> {
  const image = await context.renderAsync();
  try {
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  } finally {
    image.release();
  }
}

export const imageEncoder: ImageEncoder = {
  async encodeJpeg(sourceUri, { quality, getResizeTarget }) {
    // The context decodes once and holds the bitmap, about 200 MB at 50 megapixels, until released.
    const context = ImageManipulator.manipulate(sourceUri);
    try {
      const resizeTarget = getResizeTarget(await measureImage(context));
      if (resizeTarget) context.resize(resizeTarget);
      return await saveJpeg(context, quality);
    } finally {
      context.release();
    }
  },
};
