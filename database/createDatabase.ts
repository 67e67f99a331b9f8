import { Mutex } from 'async-mutex';

import type { SqlConnection } from '@/core/dependencies/sqlConnection';
import { StorageFullError } from '@/core/storage/StorageFullError';

type SqlOperation<Result> = (sql: SqlConnection) => Promise<Result>;

/**
 * Runs one operation at a time, in call order, so that no statement joins another operation's
 * transaction. An operation that calls the `Database` again deadlocks.
 */
export interface Database {
  runQuery: <Result>(operation: SqlOperation<Result>) => Promise<Result>;
  /** Rejects with `StorageFullError` when SQLite reports a full disk. */
  runTransaction: <Result>(operation: SqlOperation<Result>) => Promise<Result>;
}

// expo-sqlite gives every SQLite error the same code, so only the message identifies this one.
const SQLITE_FULL_MESSAGE = 'database or disk is full';

async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: SqlOperation<Result>,
): Promise<Result> {
  try {
    await connection.executeScript('BEGIN IMMEDIATE');
    const result = await operation(connection);
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // SQLITE_FULL can roll back by itself. The failure of this ROLLBACK must not replace `error`.
    await connection.executeScript('ROLLBACK').catch(() => {});
    if (String(error).includes(SQLITE_FULL_MESSAGE)) {
      throw new StorageFullError(SQLITE_FULL_MESSAGE, { cause: error });
    }
    throw error;
  }
}

export function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();
  return {
    runQuery: (operation) => mutex.runExclusive(() => operation(connection)),
    runTransaction: (operation) =>
      mutex.runExclusive(() => runInTransaction(connection, operation)),
  };
}
