import { openDatabaseAsync } from 'expo-sqlite';

import { openSqlConnection } from '@/device/openSqlConnection';

import { createExpoDatabase } from '../support/createExpoDatabase';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

let connection;

beforeEach(async () => {
  openDatabaseAsync.mockResolvedValue(createExpoDatabase());
  connection = await openSqlConnection('test.db');
  await connection.executeScript(
    "CREATE TABLE plots (name); INSERT INTO plots VALUES ('a'), ('b')",
  );
});

it('opens the database of the given name', () => {
  expect(openDatabaseAsync).toHaveBeenLastCalledWith('test.db');
});

it('selects rows without parameters', async () => {
  expect(await connection.selectRows('SELECT * FROM plots')).toEqual([
    { name: 'a' },
    { name: 'b' },
  ]);
});

it('binds the parameters of a query', async () => {
  const rows = await connection.selectRows('SELECT * FROM plots WHERE name = ?', ['b']);

  expect(rows).toEqual([{ name: 'b' }]);
});

it('returns the number of rows that a statement changes', async () => {
  expect(await connection.executeStatement('DELETE FROM plots WHERE name = ?', ['a'])).toBe(1);
});

it('rejects a query after close', async () => {
  await connection.close();

  await expect(connection.selectRows('SELECT 1')).rejects.toThrow('closed');
});
