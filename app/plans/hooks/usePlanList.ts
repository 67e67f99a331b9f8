import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { PlanDetail } from '@/core/plans/planDetail';

const QUERY_KEY = ['planList'];

function removeRoadRoutes(plans: PlanDetail[]): PlanDetail[] {
  return plans.map((plan) => ({ ...plan, roadRoute: null }));
}

/**
 * The plans of the Plans tab, which does not reload them while it is covered. Between a write and
 * the next reload they have no `roadRoute`, because a back swipe would uncover stale driving times.
 */
export function usePlanList(): UseQueryResult<PlanDetail[]> {
  const { planService } = useServices();
  const queryClient = useQueryClient();
  // The query's own `isStale` is false while it is disabled.
  const isInvalidated = useSyncExternalStore(
    (onChange) => queryClient.getQueryCache().subscribe(onChange),
    () => queryClient.getQueryState(QUERY_KEY)?.isInvalidated ?? false,
  );

  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: planService.listPlans,
    enabled: useIsFocused(),
    select: isInvalidated ? removeRoadRoutes : undefined,
  });
}
