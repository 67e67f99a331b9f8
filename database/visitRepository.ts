import type { SqlConnection } from '@/core/dependencies/sqlConnection';
import type { Visit, VisitFields } from '@/core/visits/visit';

import { insertRow, updateRow } from './statements';

export function insertVisit(sql: SqlConnection, visit: Visit): Promise<void> {
  return insertRow(sql, 'visits', visit);
}

export function updateVisit(
  sql: SqlConnection,
  visitId: string,
  fields: VisitFields,
): Promise<void> {
  return updateRow(sql, 'visits', visitId, fields);
}

export async function deleteVisit(sql: SqlConnection, visitId: string): Promise<void> {
  await sql.executeStatement('DELETE FROM visits WHERE id = ?', [visitId]);
}

/** Newest first, by local date and time. */
export function listPlotVisits(sql: SqlConnection, plotId: string): Promise<Visit[]> {
  return sql.selectRows(
    'SELECT * FROM visits WHERE plotId = ? ORDER BY visitedAt DESC, rowid DESC',
    [plotId],
  );
}

export function listAllVisits(sql: SqlConnection): Promise<Visit[]> {
  return sql.selectRows('SELECT * FROM visits ORDER BY rowid');
}
