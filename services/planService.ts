import type { SqlConnection } from '@/core/dependencies/sqlConnection';
import { createPlan, createPlanStop, MAX_STOP_COUNT, type PlanFields } from '@/core/plans/plan';
import { listPlotIds, type PlanDetail } from '@/core/plans/planDetail';
import { StopLimitError } from '@/core/plans/StopLimitError';
import * as planRepository from '@/database/planRepository';
import * as planStopRepository from '@/database/planStopRepository';

import type { ServiceContext } from './serviceContext';

export interface PlanService {
  listPlans: () => Promise<PlanDetail[]>;
  listPlotPlans: (plotId: string) => Promise<PlanDetail[]>;
  /** Returns null when the plan has been deleted. */
  getPlanDetail: (planId: string) => Promise<PlanDetail | null>;
  /** Returns the ID of the new plan. */
  addPlan: (fields: PlanFields, plotIds: string[]) => Promise<string>;
  updatePlan: (planId: string, changes: Partial<PlanFields>) => Promise<void>;
  /** Deletes the plan and its stops, and keeps their plots. */
  deletePlan: (planId: string) => Promise<void>;
  /** Appends the plots that the plan lacks. Adds none when it rejects with `StopLimitError`. */
  addStops: (planId: string, plotIds: string[]) => Promise<void>;
  removeStop: (planId: string, plotId: string) => Promise<void>;
  setStopOrder: (planId: string, plotIds: string[]) => Promise<void>;
}

export function createPlanService({ database, generateId }: ServiceContext): PlanService {
  async function appendStops(sql: SqlConnection, planId: string, plotIds: string[]): Promise<void> {
    const plan = await planRepository.findPlanDetail(sql, planId);
    if (!plan) throw new Error(`No plan has planId ${planId}`);

    const storedPlotIds = listPlotIds(plan);
    const allPlotIds = [...new Set([...storedPlotIds, ...plotIds])];
    if (allPlotIds.length > MAX_STOP_COUNT) throw new StopLimitError(allPlotIds.length);

    // Closes the gaps in `order`, so that an index into `allPlotIds` sorts after the stored stops.
    await planStopRepository.updateStopOrder(sql, planId, storedPlotIds);
    for (const [order, plotId] of allPlotIds.entries()) {
      if (storedPlotIds.includes(plotId)) continue;
      const planStop = createPlanStop({ id: generateId(), planId, plotId, order });
      await planStopRepository.insertPlanStop(sql, planStop);
    }
  }

  return {
    listPlans: () => database.runQuery(planRepository.listPlanDetails),

    listPlotPlans: (plotId) =>
      database.runQuery((sql) => planRepository.listPlotPlanDetails(sql, plotId)),

    getPlanDetail: (planId) =>
      database.runQuery((sql) => planRepository.findPlanDetail(sql, planId)),

    addPlan: (fields, plotIds) =>
      database.runTransaction(async (sql) => {
        const plan = createPlan({
          ...fields,
          id: generateId(),
          createdAt: new Date().toISOString(),
        });
        await planRepository.insertPlan(sql, plan);
        await appendStops(sql, plan.id, plotIds);
        return plan.id;
      }),

    updatePlan: (planId, changes) =>
      database.runTransaction((sql) => planRepository.updatePlan(sql, planId, changes)),

    deletePlan: (planId) =>
      database.runTransaction((sql) => planRepository.deletePlan(sql, planId)),

    addStops: (planId, plotIds) =>
      database.runTransaction((sql) => appendStops(sql, planId, plotIds)),

    removeStop: (planId, plotId) =>
      database.runTransaction((sql) => planStopRepository.deletePlanStop(sql, planId, plotId)),

    setStopOrder: (planId, plotIds) =>
      database.runTransaction((sql) => planStopRepository.updateStopOrder(sql, planId, plotIds)),
  };
}
