import type { SqlConnection } from '@/core/dependencies/sqlConnection';
import type { DeedScan, ImageFile } from '@/core/images/image';

import { insertRow, selectColumn, selectNumber, updateRow } from './statements';

export function insertDeedScan(sql: SqlConnection, deedScan: DeedScan): Promise<void> {
  return insertRow(sql, 'deedScans', deedScan);
}

/** Adds `images` after the plot's last page. */
export async function appendDeedScans(
  sql: SqlConnection,
  plotId: string,
  images: ImageFile[],
): Promise<void> {
  const addedAt = new Date().toISOString();
  const nextPageNo = await selectNumber(
    sql,
    'SELECT coalesce(max(pageNo), 0) + 1 FROM deedScans WHERE plotId = ?',
    [plotId],
  );
  for (const [index, { id, filePath }] of images.entries()) {
    await insertDeedScan(sql, { id, plotId, filePath, pageNo: nextPageNo + index, addedAt });
  }
}

/** Renumbers the remaining pages from 1, and returns the file paths of the deleted rows. */
export async function deleteDeedScans(
  sql: SqlConnection,
  plotId: string,
  deedScanIds: string[],
): Promise<string[]> {
  const filePaths = await selectColumn<string>(
    sql,
    'DELETE FROM deedScans WHERE id IN (SELECT value FROM json_each(?)) RETURNING filePath',
    [JSON.stringify(deedScanIds)],
  );
  const remainingScans = await listPlotDeedScans(sql, plotId);
  for (const [index, { id }] of remainingScans.entries()) {
    await updateRow(sql, 'deedScans', id, { pageNo: index + 1 });
  }
  return filePaths;
}

export function listPlotDeedScans(sql: SqlConnection, plotId: string): Promise<DeedScan[]> {
  return sql.selectRows('SELECT * FROM deedScans WHERE plotId = ? ORDER BY pageNo, rowid', [
    plotId,
  ]);
}

export function listAllDeedScans(sql: SqlConnection): Promise<DeedScan[]> {
  return sql.selectRows('SELECT * FROM deedScans ORDER BY rowid');
}
