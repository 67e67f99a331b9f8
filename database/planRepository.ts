import type { SqlConnection } from '@/core/dependencies/sqlConnection';
import type { Plan } from '@/core/plans/plan';

import { insertRow } from './statements';

export function insertPlan(sql: SqlConnection, plan: Plan): Promise<void> {
  return insertRow(sql, 'plans', plan);
}

export function listAllPlans(sql: SqlConnection): Promise<Plan[]> {
  return sql.selectRows('SELECT * FROM plans ORDER BY rowid');
}
