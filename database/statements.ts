import type { SqlConnection, SqlValue } from '@/core/dependencies/sqlConnection';

/** Column names are interpolated into the statement, so they come from code and never from input. */
type Row = Record<string, SqlValue>;

export async function insertRow(sql: SqlConnection, table: string, row: Row): Promise<void> {
  const columns = Object.keys(row).map((column) => `"${column}"`);
  const placeholders = columns.map(() => '?');
  await sql.executeStatement(
    `INSERT INTO ${table} (${columns.join()}) VALUES (${placeholders.join()})`,
    Object.values(row),
  );
}

/** Does nothing when no row has this `id`. */
export async function updateRow(
  sql: SqlConnection,
  table: string,
  id: string,
  changes: Row,
): Promise<void> {
  const assignments = Object.keys(changes).map((column) => `"${column}" = ?`);
  await sql.executeStatement(`UPDATE ${table} SET ${assignments.join()} WHERE id = ?`, [
    ...Object.values(changes),
    id,
  ]);
}

/** Returns the values of a query that has one column. */
export async function selectColumn<Value>(
  sql: SqlConnection,
  query: string,
  parameters?: SqlValue[],
): Promise<Value[]> {
  const rows = await sql.selectRows<Record<string, Value>>(query, parameters);
  return rows.flatMap((row) => Object.values(row));
}

/** Returns the value of a query that has one row and one numeric column. */
export async function selectNumber(
  sql: SqlConnection,
  query: string,
  parameters?: SqlValue[],
): Promise<number> {
  const [value] = await selectColumn<number>(sql, query, parameters);
  if (value === undefined) throw new Error(`query returned no row: ${query}`);
  return value;
}
