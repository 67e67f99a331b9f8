import type { SqlConnection } from '@/core/dependencies/sqlConnection';

import { selectColumn } from './statements';

/** Newest first. */
export function listPendingPlotIds(sql: SqlConnection): Promise<string[]> {
  return selectColumn(sql, "SELECT id FROM plots WHERE linkStatus = 'pending' ORDER BY rowid DESC");
}
