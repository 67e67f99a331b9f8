import type { SqlConnection } from '@/core/dependencies/sqlConnection';
import { NewerDatabaseError } from '@/core/storage/NewerDatabaseError';

import { createDatabase, type Database } from './createDatabase';
import { selectNumber } from './statements';

async function prepareDatabase(connection: SqlConnection, migrations: string[]): Promise<Database> {
  const storedVersion = await selectNumber(connection, 'PRAGMA user_version');
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(
      `user_version must be <= ${migrations.length}, got ${storedVersion}`,
    );
  }
  // Neither pragma has an effect inside a transaction.
  await connection.executeScript('PRAGMA foreign_keys = ON; PRAGMA journal_mode = WAL');

  const database = createDatabase(connection);
  for (const [version, script] of migrations.entries()) {
    if (version < storedVersion) continue;
    await database.runTransaction(async (sql) => {
      await sql.executeScript(script);
      await sql.executeScript(`PRAGMA user_version = ${version + 1}`);
    });
  }
  return database;
}

/** Applies the pending migrations. On failure it closes `connection` and keeps the file. */
export async function openDatabase(
  connection: SqlConnection,
  migrations: string[],
): Promise<Database> {
  try {
    return await prepareDatabase(connection, migrations);
  } catch (error) {
    await connection.close();
    throw error;
  }
}
