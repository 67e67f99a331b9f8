import type { TFunction } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/fields/DateField';
import { Dialog } from '@/components/overlays/Dialog';
import { useServices } from '@/context/ServicesContext';
import type { LocalDate } from '@/core/calendar/localDate';
import type { PlanDetail } from '@/core/plans/planDetail';

import { PlanNameForm } from './PlanNameForm';

interface NewPlanDialogProps {
  /** The existing plans, whose names the default name avoids. */
  plans: PlanDetail[];
  /** The first stops of the new plan. */
  plotIds?: string[];
  onCreated: (planId: string, name: string) => void;
  onClose: () => void;
}

function getDefaultName(t: TFunction, plans: PlanDetail[]): string {
  const usedNames = new Set(plans.map((plan) => plan.name));
  let number = 1;
  while (usedNames.has(t('plan.defaultName', { number }))) number++;
  return t('plan.defaultName', { number });
}

export function NewPlanDialog({
  plans,
  plotIds = [],
  onCreated,
  onClose,
}: NewPlanDialogProps): ReactElement {
  const { t } = useTranslation();
  const { planService } = useServices();
  const [plannedFor, setPlannedFor] = useState<LocalDate | null>(null);

  async function handleSave(name: string): Promise<void> {
    onCreated(await planService.addPlan({ name, plannedFor }, plotIds), name);
  }

  return (
    <Dialog title={t('plan.new')} onClose={onClose}>
      <PlanNameForm
        initialName={getDefaultName(t, plans)}
        saveLabel={t('plan.create')}
        onSave={handleSave}
        onClose={onClose}
      >
        <DateField date={plannedFor} onChange={setPlannedFor} />
      </PlanNameForm>
    </Dialog>
  );
}
