import { createPlan, createPlanStop, type Plan, type PlanStop } from '@/core/plans/plan';
import type { LegFields } from '@/core/plans/routeFields';

const DEFAULT_CREATED_AT = '2025-03-01T03:00:00.000Z';

/** A plan with its stops. Every omitted field gets a default. */
export interface PlanOutline extends Partial<Plan> {
  name: string;
  plotIds: string[];
  /** The stored leg of each stop. */
  legs?: LegFields[];
}

export type PlanTables = { plans: Plan[]; planStops: PlanStop[] };

/** The default IDs are `plan-1` and `plan-1-stop-1`. */
export function buildPlanTables(outlines: PlanOutline[]): PlanTables {
  const tables: PlanTables = { plans: [], planStops: [] };
  outlines.forEach(({ plotIds, legs = [], ...fields }, index) => {
    const plan = createPlan({
      id: `plan-${index + 1}`,
      plannedFor: null,
      createdAt: DEFAULT_CREATED_AT,
      ...fields,
    });
    const planStops = plotIds.map((plotId, order) => ({
      ...createPlanStop({ id: `${plan.id}-stop-${order + 1}`, planId: plan.id, plotId, order }),
      ...legs[order],
    }));
    tables.plans.push(plan);
    tables.planStops.push(...planStops);
  });
  return tables;
}
