import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/overlays/Dialog';
import { useServices } from '@/context/ServicesContext';
import type { PlanDetail } from '@/core/plans/planDetail';

import { PlanNameForm } from './PlanNameForm';

interface RenamePlanDialogProps {
  plan: PlanDetail;
  onClose: () => void;
}

export function RenamePlanDialog({ plan, onClose }: RenamePlanDialogProps): ReactElement {
  const { t } = useTranslation();
  const { planService } = useServices();
  return (
    <Dialog title={t('plan.rename')} onClose={onClose}>
      <PlanNameForm
        initialName={plan.name}
        saveLabel={t('actions.save')}
        onSave={(name) => planService.updatePlan(plan.id, { name })}
        onClose={onClose}
      />
    </Dialog>
  );
}
