import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { useDependencies } from '@/context/DependenciesContext';
import { useServices } from '@/context/ServicesContext';
import type { Coordinates } from '@/core/geo/coordinates';
import { getCurrentRoute, needsRouteRefresh } from '@/core/plans/currentRoute';
import type { PlanDetail } from '@/core/plans/planDetail';
import type { PlanRoute } from '@/core/plans/planRoute';
import { isPastPlan } from '@/core/plans/planSchedule';
import { useAction } from '@/hooks/useAction';
import { useObservable } from '@/hooks/useObservable';
import { usePosition } from '@/hooks/usePosition';

import { type OrderFromHere, useOrderFromHere } from './useOrderFromHere';
import { useToday } from './useToday';

/** Changes within this interval share one request. */
const REFRESH_DEBOUNCE_MS = 400;

export interface PlanRouting {
  /** Available in the first render, as an estimate until the server's route is stored. */
  route: PlanRoute;
  isOnline: boolean;
  isPast: boolean;
  isLoading: boolean;
  /** The last request for the current stops gave no driving times. */
  hasFailed: boolean;
  orderFromHere: OrderFromHere;
  /** Requests the legs of the current order. */
  refreshRoute: () => void;
}

export function usePlanRouting(plan: PlanDetail, isDragging: boolean): PlanRouting {
  const { planRouteService } = useServices();
  const dependencies = useDependencies();
  const isOnline = useObservable(dependencies.isOnline);
  const isFocused = useIsFocused();
  const isPast = isPastPlan(plan, useToday());
  const position = usePosition();
  const [requestedOrigin, setRequestedOrigin] = useState<Coordinates | null>(null);
  // A past plan starts from the user's position only after Order from here.
  const origin = isPast ? requestedOrigin : position;
  const route = useMemo(() => getCurrentRoute(plan, origin), [plan, origin]);

  const [failedRouteKey, setFailedRouteKey] = useState<string | null>(null);
  const hasFailed = failedRouteKey === plan.routeKey;
  useEffect(() => dependencies.isOnline.subscribe(() => setFailedRouteKey(null)), [dependencies]);

  function recordResult(resultPlan: PlanDetail, requestOrigin: Coordinates | null): void {
    setRequestedOrigin(requestOrigin);
    setFailedRouteKey(needsRouteRefresh(resultPlan, requestOrigin) ? resultPlan.routeKey : null);
  }

  async function requestRoute(signal?: AbortSignal): Promise<void> {
    const refreshedPlan = await planRouteService.refreshRoute(plan, origin, signal);
    if (refreshedPlan && !signal?.aborted) recordResult(refreshedPlan, origin);
  }

  const orderFromHere = useOrderFromHere(plan, recordResult);
  const manualRefresh = useAction(() => requestRoute());
  const automaticRefresh = useMutation({
    mutationFn: (signal: AbortSignal) => requestRoute(signal),
    onError: () => setFailedRouteKey(plan.routeKey),
  });
  const startAutomaticRefresh = useEffectEvent(automaticRefresh.mutate);

  const isUserRequestPending = orderFromHere.isPending || manualRefresh.isPending;
  const isPaused = !isFocused || !isOnline || isDragging || isUserRequestPending;
  const shouldRefresh = !isPaused && !isPast && !hasFailed && needsRouteRefresh(plan, origin);

  // A refresh changes neither `routeKey` nor `origin`, so it cannot start another one.
  useEffect(() => {
    if (!shouldRefresh) return;
    const controller = new AbortController();
    const timer = setTimeout(() => startAutomaticRefresh(controller.signal), REFRESH_DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [shouldRefresh, plan.routeKey, origin]);

  return {
    route,
    isOnline,
    isPast,
    isLoading: isOnline && (isUserRequestPending || automaticRefresh.isPending),
    hasFailed,
    orderFromHere,
    refreshRoute: manualRefresh.run,
  };
}
