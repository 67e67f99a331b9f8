import type { SqlConnection } from '@/core/dependencies/sqlConnection';

import { selectColumn } from './statements';

/** Lists every file that a photo, a deed scan or an unfinished form references. */
export function listAllFilePaths(sql: SqlConnection): Promise<string[]> {
  return selectColumn(
    sql,
    `SELECT filePath FROM photos
     UNION ALL SELECT filePath FROM deedScans
     UNION ALL SELECT image.value ->> 'filePath'
       FROM unfinishedForms, json_each(unfinishedForms.json, '$.images') AS image`,
  );
}

export function listPlotFilePaths(sql: SqlConnection, plotId: string): Promise<string[]> {
  return selectColumn(
    sql,
    `SELECT filePath FROM photos WHERE plotId = ?
     UNION ALL SELECT filePath FROM deedScans WHERE plotId = ?`,
    [plotId, plotId],
  );
}

export function listVisitFilePaths(sql: SqlConnection, visitId: string): Promise<string[]> {
  return selectColumn(sql, 'SELECT filePath FROM photos WHERE visitId = ?', [visitId]);
}
