import type { LocalDate } from '@/core/calendar/localDate';

import type { Plan } from './plan';

type DatedPlan = Pick<Plan, 'plannedFor'>;

interface PlanGroups<Item> {
  /** The soonest first, then the plans without a date. */
  upcomingPlans: Item[];
  /** The most recent first. */
  pastPlans: Item[];
}

const LAST_DATE = '9999-12-31';

export function isPastPlan({ plannedFor }: DatedPlan, today: LocalDate): boolean {
  return plannedFor !== null && plannedFor < today;
}

function compareDates(plan: DatedPlan, otherPlan: DatedPlan): number {
  return Date.parse(plan.plannedFor ?? LAST_DATE) - Date.parse(otherPlan.plannedFor ?? LAST_DATE);
}

export function groupPlans<Item extends DatedPlan>(
  plans: Item[],
  today: LocalDate,
): PlanGroups<Item> {
  const sortedPlans = [...plans].sort(compareDates);
  return {
    upcomingPlans: sortedPlans.filter((plan) => !isPastPlan(plan, today)),
    pastPlans: sortedPlans.filter((plan) => isPastPlan(plan, today)).reverse(),
  };
}

/** Lists the upcoming plans, then the past ones. */
export function sortPlans<Item extends DatedPlan>(plans: Item[], today: LocalDate): Item[] {
  const { upcomingPlans, pastPlans } = groupPlans(plans, today);
  return [...upcomingPlans, ...pastPlans];
}
