import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesContext';
import { useServices } from '@/context/ServicesContext';
import { useShowSnackbar } from '@/context/SnackbarContext';
import { MAX_STOP_COUNT } from '@/core/plans/plan';
import type { PlanDetail } from '@/core/plans/planDetail';
import { StopLimitError } from '@/core/plans/StopLimitError';
import { useAction } from '@/hooks/useAction';

interface AddStops {
  run: (plan: PlanDetail) => void;
  isPending: boolean;
  showStopLimit: () => void;
}

export function useAddStops(plotIds: string[], onAdded: (plan: PlanDetail) => void): AddStops {
  const { t } = useTranslation();
  const { planService } = useServices();
  const { systemActions } = useDependencies();
  const showSnackbar = useShowSnackbar();

  function showStopLimit(): void {
    showSnackbar(t('plan.stopLimit', { count: MAX_STOP_COUNT }));
  }

  const addAction = useAction(async (plan: PlanDetail) => {
    try {
      await planService.addStops(plan.id, plotIds);
    } catch (error) {
      if (error instanceof StopLimitError) return showStopLimit();
      throw error;
    }
    systemActions.triggerHaptic('success');
    onAdded(plan);
  });

  return { ...addAction, showStopLimit };
}
