import type { FileStore } from '@/core/dependencies/fileStore';
import type { SqlConnection } from '@/core/dependencies/sqlConnection';

import type { Conditions } from '../conditions';

/** Reports no free space while the storage condition is `full`. */
export function limitFileStore(fileStore: FileStore, conditions: Conditions): FileStore {
  return {
    ...fileStore,
    getFreeSpaceBytes: () =>
      conditions.getValue().storage === 'full' ? 0 : fileStore.getFreeSpaceBytes(),
  };
}

/** Fails each INSERT and UPDATE with SQLite's message while the storage condition is `full`. */
export function limitSqlConnection(
  connection: SqlConnection,
  conditions: Conditions,
): SqlConnection {
  return {
    ...connection,
    executeStatement: (statement, parameters) =>
      conditions.getValue().storage === 'full' && /^\s*(INSERT|UPDATE)/.test(statement)
        ? Promise.reject(new Error('Error code 13: database or disk is full'))
        : connection.executeStatement(statement, parameters),
  };
}
