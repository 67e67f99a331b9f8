import type { ImageSize, JpegOptions, ResizeTarget } from '@/core/dependencies/photoSource';

const MAX_LONG_SIDE_PX = 2560;

function getResizeTarget({ width, height }: ImageSize): ResizeTarget | null {
  if (Math.max(width, height) <= MAX_LONG_SIDE_PX) return null;
  return width >= height ? { width: MAX_LONG_SIDE_PX } : { height: MAX_LONG_SIDE_PX };
}

export const JPEG_OPTIONS: JpegOptions = { quality: 0.8, getResizeTarget };
