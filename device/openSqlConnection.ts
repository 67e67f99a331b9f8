import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/core/dependencies/sqlConnection';

export async function openSqlConnection(databaseName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(databaseName);

  return {
    executeScript: (script) => database.execAsync(script),
    async executeStatement(statement, parameters = []) {
      const { changes } = await database.runAsync(statement, parameters);
      return changes;
    },
    selectRows: (query, parameters = []) => database.getAllAsync(query, parameters),
    close: () => database.closeAsync(),
  };
}
