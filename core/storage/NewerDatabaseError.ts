/** The database has migrations that this version of the app does not know. */
export class NewerDatabaseError extends Error {
  override readonly name = 'NewerDatabaseError';
}
