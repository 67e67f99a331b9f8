import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesContext';
import { useServices } from '@/context/ServicesContext';
import { useShowSnackbar } from '@/context/SnackbarContext';
import type { Coordinates } from '@/core/geo/coordinates';
import type { PlanDetail } from '@/core/plans/planDetail';
import { useAction } from '@/hooks/useAction';

const FIX_TIMEOUT_MS = 3000;

export interface OrderFromHere {
  run: () => void;
  isPending: boolean;
  /** The last run had neither a fix nor a last known position. */
  isPositionMissing: boolean;
}

export function useOrderFromHere(
  plan: PlanDetail,
  onOrdered: (orderedPlan: PlanDetail, origin: Coordinates | null) => void,
): OrderFromHere {
  const { t } = useTranslation();
  const { planRouteService, positionService } = useServices();
  const { systemActions } = useDependencies();
  const showSnackbar = useShowSnackbar();
  const [isPositionMissing, setIsPositionMissing] = useState(false);

  async function findOrigin(): Promise<Coordinates | null> {
    const fix = await positionService.requestFix(FIX_TIMEOUT_MS);
    if (fix) return fix;
    // Keeps watching, so that a late fix refreshes the legs.
    void positionService.refreshPosition();
    return positionService.position.getValue();
  }

  function getResultMessage({ roadRoute }: PlanDetail, origin: Coordinates | null): string {
    if (!origin) return t('planDetail.orderedWithoutPosition');
    const startsAtStop = roadRoute?.legs[0]?.kind === 'start';
    return t(startsAtStop ? 'planDetail.orderedWithoutRoad' : 'planDetail.orderedFromHere');
  }

  const orderAction = useAction(async () => {
    const origin = await findOrigin();
    setIsPositionMissing(origin === null);
    const orderedPlan = await planRouteService.orderStops(plan, origin);
    if (!orderedPlan) return showSnackbar(t('planDetail.orderDiscarded'));

    onOrdered(orderedPlan, origin);
    systemActions.triggerHaptic('success');
    showSnackbar(getResultMessage(orderedPlan, origin));
  });

  return { ...orderAction, isPositionMissing };
}
