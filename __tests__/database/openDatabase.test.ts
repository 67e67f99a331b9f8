import { Database } from 'node-sqlite3-wasm';

import { NewerDatabaseError } from '@/core/storage/NewerDatabaseError';
import { openDatabase } from '@/database/openDatabase';

import { createSqliteConnection } from '../support/createSqliteConnection';

const CREATE_NOTES = "CREATE TABLE notes (text); INSERT INTO notes VALUES ('first')";
const ADD_AUTHOR = 'ALTER TABLE notes ADD author';

async function createVersionOneEngine() {
  const engine = new Database();
  await openDatabase(createSqliteConnection(engine), [CREATE_NOTES]);
  return engine;
}

it('applies only the migrations that the database lacks', async () => {
  const engine = await createVersionOneEngine();

  await openDatabase(createSqliteConnection(engine), [CREATE_NOTES, ADD_AUTHOR]);

  expect(engine.all('SELECT * FROM notes')).toEqual([{ text: 'first', author: null }]);
});

it('rolls back the whole of a migration that fails', async () => {
  const engine = await createVersionOneEngine();
  const migrations = [CREATE_NOTES, `${ADD_AUTHOR}; DELETE FROM notes; DROP TABLE absent`];

  await expect(openDatabase(createSqliteConnection(engine), migrations)).rejects.toThrow('absent');

  expect(engine.all('SELECT * FROM notes')).toEqual([{ text: 'first' }]);
  expect(engine.get('PRAGMA user_version')).toEqual({ user_version: 1 });
});

it('refuses a database from a newer version', async () => {
  const engine = await createVersionOneEngine();

  await expect(openDatabase(createSqliteConnection(engine), [])).rejects.toThrow(
    NewerDatabaseError,
  );
});
