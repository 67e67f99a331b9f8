/** A file or SQLite write failed, or would fail, because the device has no free space. */
export class StorageFullError extends Error {
  override readonly name = 'StorageFullError';
}
