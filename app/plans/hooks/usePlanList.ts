import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import type { PlanDetail } from '@/core/plans/planDetail';
import { useQueryCacheValue } from '@/hooks/useQueryCacheValue';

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
  // The query's own `isStale` is false while it is disabled.
  const isInvalidated = useQueryCacheValue(
    (queryCache) => queryCache.find({ queryKey: QUERY_KEY })?.state.isInvalidated ?? false,
  );

  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: planService.listPlans,
    enabled: useIsFocused(),
    select: isInvalidated ? removeRoadRoutes : undefined,
  });
}
