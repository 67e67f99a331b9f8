import type { SqlConnection } from '@/core/dependencies/sqlConnection';
import type { PlanStop } from '@/core/plans/plan';

import { insertRow } from './statements';

export function insertPlanStop(sql: SqlConnection, planStop: PlanStop): Promise<void> {
  return insertRow(sql, 'planStops', planStop);
}

export function listAllPlanStops(sql: SqlConnection): Promise<PlanStop[]> {
  return sql.selectRows('SELECT * FROM planStops ORDER BY rowid');
}
