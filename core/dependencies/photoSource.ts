export type CameraPermission = 'granted' | 'denied' | 'undetermined';

export interface ImageSize {
  width: number;
  height: number;
}

/** A cache file from the camera or the photo library, in any format and size. */
export interface PickedImage {
  uri: string;
  exif: Record<string, unknown> | null;
}

/** A picker that the user cancels returns an empty list. */
export interface PhotoSource {
  getCameraPermission: () => Promise<CameraPermission>;
  requestCameraPermission: () => Promise<CameraPermission>;
  launchCamera: () => Promise<PickedImage[]>;
  launchLibrary: () => Promise<PickedImage[]>;
  /** Returns, once, the result of a picker behind which Android destroyed the activity. */
  getPendingImages: () => Promise<PickedImage[]>;
}

/** One side only: the encoder derives the other from the aspect ratio. */
export type ResizeTarget = { width: number } | { height: number };

export interface JpegOptions {
  quality: number;
  /** Receives the decoded size, after EXIF rotation. Null keeps that size. */
  getResizeTarget: (size: ImageSize) => ResizeTarget | null;
}

export interface EncodedImage extends ImageSize {
  uri: string;
}

export interface ImageEncoder {
  /** Writes a new cache file and leaves `sourceUri` in place. */
  encodeJpeg: (sourceUri: string, options: JpegOptions) => Promise<EncodedImage>;
}
