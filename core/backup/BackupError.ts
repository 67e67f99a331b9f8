type BackupErrorReason =
  | 'notBackup'
  | 'truncated'
  | 'corrupt'
  | 'unsupportedZip'
  | 'newerVersion'
  | 'unexpectedPath'
  | 'tooLarge';

/** An archive cannot be read or written, for a reason that the user is told. */
export class BackupError extends Error {
  override readonly name = 'BackupError';
  readonly reason: BackupErrorReason;

  constructor(reason: BackupErrorReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.reason = reason;
  }
}
