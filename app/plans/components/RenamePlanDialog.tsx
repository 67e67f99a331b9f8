import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import type { PlanDetail } from '@/core/plans/planDetail';

import { PlanNameDialog } from './PlanNameDialog';

interface RenamePlanDialogProps {
  plan: PlanDetail;
  onClose: () => void;
}

export function RenamePlanDialog({ plan, onClose }: RenamePlanDialogProps): ReactElement {
  const { t } = useTranslation();
  const { planService } = useServices();
  return (
    <PlanNameDialog
      title={t('plan.rename')}
      initialName={plan.name}
      saveLabel={t('actions.save')}
      onSave={(name) => planService.updatePlan(plan.id, { name })}
      onClose={onClose}
    />
  );
}
