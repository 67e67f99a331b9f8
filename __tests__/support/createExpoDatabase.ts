import { Database } from 'node-sqlite3-wasm';

import { createSqliteConnection } from './createSqliteConnection';

/** Creates an empty database on a real SQLite engine, with the methods of expo-sqlite's. */
export function createExpoDatabase() {
  const engine = new Database();
  const connection = createSqliteConnection(engine);

  return {
    execAsync: connection.executeScript,
    runAsync: async (statement, parameters) => ({
      changes: await connection.executeStatement(statement, parameters),
    }),
    getAllAsync: connection.selectRows,
    closeAsync: async () => engine.close(),
  };
}
