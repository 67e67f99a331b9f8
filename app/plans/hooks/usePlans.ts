import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import type { PlanDetail } from '@/core/plans/planDetail';

/** A reopened screen would otherwise show its cached driving times until the query reloads. */
const CACHE_TIME_MS = 0;

export function usePlans(): UseQueryResult<PlanDetail[]> {
  const { planService } = useServices();
  return useQuery({ queryKey: ['plans'], queryFn: planService.listPlans, gcTime: CACHE_TIME_MS });
}

export function usePlotPlans(plotId: string): UseQueryResult<PlanDetail[]> {
  const { planService } = useServices();
  return useQuery({
    queryKey: ['plotPlans', plotId],
    queryFn: () => planService.listPlotPlans(plotId),
    gcTime: CACHE_TIME_MS,
  });
}

/** `data` is null when the plan has been deleted. */
export function usePlan(planId: string): UseQueryResult<PlanDetail | null> {
  const { planService } = useServices();
  return useQuery({
    queryKey: ['plan', planId],
    queryFn: () => planService.getPlanDetail(planId),
    gcTime: CACHE_TIME_MS,
  });
}
