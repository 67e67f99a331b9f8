import type { SqlConnection } from '@/core/dependencies/sqlConnection';
import type { PlanStop } from '@/core/plans/plan';
import type { StoredStop } from '@/core/plans/planDetail';
import { type LegFields, parseLeg } from '@/core/plans/routeFields';
import type { PlotSummary } from '@/core/plots/plot';

import { PLOT_SUMMARY_COLUMNS } from './plotRepository';
import { insertRow } from './statements';

type StopRow = PlotSummary & LegFields & { planId: string; isVisited: 0 | 1 };

export function insertPlanStop(sql: SqlConnection, planStop: PlanStop): Promise<void> {
  return insertRow(sql, 'planStops', planStop);
}

export async function deletePlanStop(
  sql: SqlConnection,
  planId: string,
  plotId: string,
): Promise<void> {
  await sql.executeStatement('DELETE FROM planStops WHERE planId = ? AND plotId = ?', [
    planId,
    plotId,
  ]);
}

/** Puts the stops in the order of `plotIds`. The plan's other stops follow, in their own order. */
export async function updateStopOrder(
  sql: SqlConnection,
  planId: string,
  plotIds: string[],
): Promise<void> {
  await sql.executeStatement(
    `UPDATE planStops
     SET "order" = coalesce((SELECT key FROM json_each(?) WHERE value = plotId), "order" + ?)
     WHERE planId = ?`,
    [JSON.stringify(plotIds), plotIds.length, planId],
  );
}

export async function updateStopLeg(
  sql: SqlConnection,
  planId: string,
  plotId: string,
  { legKind, legDurationS, legDistanceM, snapDistanceM }: LegFields,
): Promise<void> {
  await sql.executeStatement(
    `UPDATE planStops SET legKind = ?, legDurationS = ?, legDistanceM = ?, snapDistanceM = ?
     WHERE planId = ? AND plotId = ?`,
    [legKind, legDurationS, legDistanceM, snapDistanceM, planId, plotId],
  );
}

export function listAllPlanStops(sql: SqlConnection): Promise<PlanStop[]> {
  return sql.selectRows('SELECT * FROM planStops ORDER BY rowid');
}

function parseStopRow(row: StopRow): StoredStop {
  const { planId, isVisited, legKind, legDurationS, legDistanceM, snapDistanceM, ...plot } = row;
  const leg = parseLeg({ legKind, legDurationS, legDistanceM, snapDistanceM });
  return { planId, plot, leg, isVisited: isVisited === 1 };
}

/** The stops of each plan are in their stored order. */
export async function listStoredStops(
  sql: SqlConnection,
  planIds: string[],
): Promise<StoredStop[]> {
  const rows = await sql.selectRows<StopRow>(
    `SELECT ${PLOT_SUMMARY_COLUMNS}, planId, legKind, legDurationS, legDistanceM, snapDistanceM,
       EXISTS (
         SELECT 1 FROM visits
         WHERE visits.plotId = plots.id AND substr(visitedAt, 1, 10) = plans.plannedFor
       ) AS isVisited
     FROM planStops
     JOIN plans ON plans.id = planStops.planId
     JOIN plots ON plots.id = planStops.plotId
     WHERE planId IN (SELECT value FROM json_each(?))
     ORDER BY "order", planStops.rowid`,
    [JSON.stringify(planIds)],
  );
  return rows.map(parseStopRow);
}
