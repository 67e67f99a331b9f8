/** A backup or restore was not started, because it would fill the device. */
export class InsufficientSpaceError extends Error {
  override readonly name = 'InsufficientSpaceError';
  readonly missingBytes: number;

  constructor(requiredBytes: number, freeSpaceBytes: number) {
    super(`freeSpaceBytes must be >= ${requiredBytes}, got ${freeSpaceBytes}`);
    this.missingBytes = requiredBytes - freeSpaceBytes;
  }
}
