import { Database } from 'node-sqlite3-wasm';

import { StorageFullError } from '@/core/storage/StorageFullError';
import { createDatabase } from '@/database/createDatabase';

import { createSqliteConnection } from '../support/createSqliteConnection';

function createNotesDatabase() {
  const engine = new Database();
  engine.exec('CREATE TABLE notes (text)');
  return { engine, database: createDatabase(createSqliteConnection(engine)) };
}

async function insertAndFail(sql) {
  await sql.executeStatement("INSERT INTO notes VALUES ('failed')");
  await new Promise(setImmediate);
  throw new Error('injected failure');
}

it('keeps a write that overlaps one that fails', async () => {
  const { engine, database } = createNotesDatabase();

  await Promise.allSettled([
    database.runTransaction(insertAndFail),
    database.runTransaction((sql) => sql.executeStatement("INSERT INTO notes VALUES ('saved')")),
  ]);

  expect(engine.all('SELECT * FROM notes')).toEqual([{ text: 'saved' }]);
});

it('never shows a query the rows of an open transaction', async () => {
  const { database } = createNotesDatabase();

  const [, queryResult] = await Promise.allSettled([
    database.runTransaction(insertAndFail),
    database.runQuery((sql) => sql.selectRows('SELECT * FROM notes')),
  ]);

  expect(queryResult).toEqual({ status: 'fulfilled', value: [] });
});

it('reports a full disk although SQLite has already rolled back', async () => {
  const { engine, database } = createNotesDatabase();
  engine.exec('PRAGMA max_page_count = 3');

  const write = database.runTransaction((sql) =>
    sql.executeStatement('INSERT INTO notes VALUES (?)', ['x'.repeat(100_000)]),
  );

  await expect(write).rejects.toThrow(StorageFullError);
});
