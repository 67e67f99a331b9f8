import type { ServiceDependencies } from '@/core/dependencies/serviceDependencies';
import type { SqlConnection } from '@/core/dependencies/sqlConnection';
import { IMAGE_DIRECTORIES } from '@/core/images/image';
import { createServices } from '@/services/createServices';

import type { SampleImageName, Seed } from './seed';
import { writeWholeFile } from '../fakes/writeWholeFile';

type LoadImage = (name: SampleImageName) => Promise<Uint8Array>;

/** One statement for the whole table, because a large seed has tens of thousands of rows. */
async function insertRows(sql: SqlConnection, table: string, rows: object[]): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  await sql.executeStatement(
    `INSERT INTO ${table} (${columns.map((column) => `"${column}"`).join()})
     SELECT ${columns.map((column) => `value ->> '${column}'`).join()} FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}

async function replaceRows(sql: SqlConnection, { tables }: Seed): Promise<void> {
  const storedTables = await sql.selectRows<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  for (const { name } of storedTables.reverse()) await sql.executeScript(`DELETE FROM ${name}`);
  for (const [table, rows] of Object.entries(tables)) await insertRows(sql, table, rows);
}

async function replaceFiles(
  { fileStore }: ServiceDependencies,
  { files }: Seed,
  loadImage: LoadImage,
): Promise<void> {
  for (const directory of Object.values(IMAGE_DIRECTORIES)) {
    const storedFiles = await fileStore.listFiles(directory);
    await fileStore.deleteFiles(storedFiles.map((file) => file.filePath));
  }
  const imageBytes = new Map<SampleImageName, Uint8Array>();
  for (const [filePath, imageName] of files) {
    const bytes = imageBytes.get(imageName) ?? (await loadImage(imageName));
    imageBytes.set(imageName, bytes);
    await writeWholeFile(await fileStore.openWriter(filePath), bytes);
  }
}

/** Replaces the whole diary with `seed`. */
export async function applySeed(
  dependencies: ServiceDependencies,
  seed: Seed,
  loadImage: LoadImage,
): Promise<void> {
  const connection = await dependencies.openSqlConnection();
  // Creating the services applies the migrations.
  await createServices({ ...dependencies, openSqlConnection: () => Promise.resolve(connection) });
  await replaceFiles(dependencies, seed, loadImage);
  await replaceRows(connection, seed);
}
