import type { SqlConnection } from '@/core/dependencies/sqlConnection';
import type { Plan } from '@/core/plans/plan';
import { createPlanDetail, type PlanDetail, type StoredStop } from '@/core/plans/planDetail';

import { listStoredStops } from './planStopRepository';
import { insertRow, updateRow } from './statements';

export function insertPlan(sql: SqlConnection, plan: Plan): Promise<void> {
  return insertRow(sql, 'plans', plan);
}

/** Does nothing when the plan has been deleted. */
export function updatePlan(
  sql: SqlConnection,
  planId: string,
  changes: Partial<Omit<Plan, 'id'>>,
): Promise<void> {
  return updateRow(sql, 'plans', planId, changes);
}

export async function deletePlan(sql: SqlConnection, planId: string): Promise<void> {
  await sql.executeStatement('DELETE FROM plans WHERE id = ?', [planId]);
}

export function listAllPlans(sql: SqlConnection): Promise<Plan[]> {
  return sql.selectRows('SELECT * FROM plans ORDER BY rowid');
}

async function loadPlanDetails(sql: SqlConnection, plans: Plan[]): Promise<PlanDetail[]> {
  const stopsByPlanId = new Map<string, StoredStop[]>(plans.map((plan) => [plan.id, []]));
  for (const stop of await listStoredStops(sql, [...stopsByPlanId.keys()])) {
    stopsByPlanId.get(stop.planId)!.push(stop);
  }
  return plans.map((plan) => createPlanDetail(plan, stopsByPlanId.get(plan.id)!));
}

export async function findPlanDetail(
  sql: SqlConnection,
  planId: string,
): Promise<PlanDetail | null> {
  const plans = await sql.selectRows<Plan>('SELECT * FROM plans WHERE id = ?', [planId]);
  const [planDetail] = await loadPlanDetails(sql, plans);
  return planDetail ?? null;
}

export async function listPlanDetails(sql: SqlConnection): Promise<PlanDetail[]> {
  return loadPlanDetails(sql, await listAllPlans(sql));
}

export async function listPlotPlanDetails(
  sql: SqlConnection,
  plotId: string,
): Promise<PlanDetail[]> {
  const plans = await sql.selectRows<Plan>(
    'SELECT * FROM plans WHERE id IN (SELECT planId FROM planStops WHERE plotId = ?) ORDER BY rowid',
    [plotId],
  );
  return loadPlanDetails(sql, plans);
}
