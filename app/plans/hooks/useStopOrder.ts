import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesContext';
import { useServices } from '@/context/ServicesContext';
import { useShowSnackbar } from '@/context/SnackbarContext';
import { listPlotIds, moveStop, type PlanDetail } from '@/core/plans/planDetail';
import { getSaveErrorMessage } from '@/locales/errorMessages';

interface StopOrder {
  /** Has the new order before it is saved, because a dropped row would otherwise jump back. */
  plan: PlanDetail;
  handleMove: (fromIndex: number, toIndex: number) => void;
}

export function useStopOrder(storedPlan: PlanDetail): StopOrder {
  const { t } = useTranslation();
  const { planService } = useServices();
  const { systemActions } = useDependencies();
  const showSnackbar = useShowSnackbar();
  const [unsavedPlan, setUnsavedPlan] = useState<PlanDetail | null>(null);
  const plan = unsavedPlan ?? storedPlan;

  const { mutate: saveOrder } = useMutation({
    mutationFn: (plotIds: string[]) => planService.setStopOrder(plan.id, plotIds),
    onError: (error) => showSnackbar(getSaveErrorMessage(t, error)),
  });

  function handleMove(fromIndex: number, toIndex: number): void {
    if (fromIndex === toIndex) return;
    const reorderedPlan = moveStop(plan, fromIndex, toIndex);
    setUnsavedPlan(reorderedPlan);
    systemActions.triggerHaptic('selection');
    saveOrder(listPlotIds(reorderedPlan), { onSettled: () => setUnsavedPlan(null) });
  }

  return { plan, handleMove };
}
