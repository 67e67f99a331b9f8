import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { useServices } from '@/context/ServicesContext';
import type { PlanDetail } from '@/core/plans/planDetail';
import type { PlotSummary } from '@/core/plots/plot';
import { useAction } from '@/hooks/useAction';
import { usePlotTexts } from '@/hooks/usePlotTexts';

interface RemoveStopDialogProps {
  plan: PlanDetail;
  plot: PlotSummary;
  onClose: () => void;
}

export function RemoveStopDialog({ plan, plot, onClose }: RemoveStopDialogProps): ReactElement {
  const { t } = useTranslation();
  const { planService } = useServices();
  const plotTexts = usePlotTexts(plot);
  const removeAction = useAction(() => planService.removeStop(plan.id, plot.id));

  return (
    <ConfirmDialog
      title={t('stop.removeTitle', { name: plan.name })}
      message={t('stop.removeMessage', { name: plotTexts.name })}
      confirmLabel={t('stop.remove')}
      onConfirm={removeAction.run}
      onClose={onClose}
    />
  );
}
