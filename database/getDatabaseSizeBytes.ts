import type { SqlConnection } from '@/core/dependencies/sqlConnection';

import { selectNumber } from './statements';

/** Excludes free pages, which SQLite keeps after a delete and reuses. */
export function getDatabaseSizeBytes(sql: SqlConnection): Promise<number> {
  return selectNumber(
    sql,
    `SELECT (page_count - freelist_count) * page_size
     FROM pragma_page_count, pragma_freelist_count, pragma_page_size`,
  );
}
