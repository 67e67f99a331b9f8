import type { Database } from 'node-sqlite3-wasm';

import type { SqlConnection } from '@/core/dependencies/sqlConnection';

/** Connects to a real SQLite engine. `engine` outlives the connection, as a database file does. */
export function createSqliteConnection(engine: Database): SqlConnection {
  if (engine.inTransaction) engine.exec('ROLLBACK');
  // This build enables foreign keys by default, and expo-sqlite's does not.
  engine.exec('PRAGMA foreign_keys = OFF');

  return {
    executeScript: async (script) => engine.exec(script),
    executeStatement: async (statement, parameters) => engine.run(statement, parameters).changes,
    selectRows: async (query, parameters) => engine.all(query, parameters) as never,
    close: async () => {},
  };
}
