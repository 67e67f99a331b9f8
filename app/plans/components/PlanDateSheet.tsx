import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DatePickerSheet } from '@/components/calendar/DatePickerSheet';
import { useServices } from '@/context/ServicesContext';
import type { LocalDate } from '@/core/calendar/localDate';
import type { PlanDetail } from '@/core/plans/planDetail';
import { useAction } from '@/hooks/useAction';

interface PlanDateSheetProps {
  plan: PlanDetail;
  onClose: () => void;
}

export function PlanDateSheet({ plan, onClose }: PlanDateSheetProps): ReactElement {
  const { t } = useTranslation();
  const { planService } = useServices();
  const dateAction = useAction((plannedFor: LocalDate | null) =>
    planService.updatePlan(plan.id, { plannedFor }),
  );

  function handleClear(): void {
    dateAction.run(null);
    onClose();
  }

  return (
    <DatePickerSheet
      selectedDate={plan.plannedFor}
      onSelect={dateAction.run}
      onClose={onClose}
      extraButton={
        plan.plannedFor !== null && (
          <Button variant="outlined" label={t('plan.noDate')} onPress={handleClear} />
        )
      }
    />
  );
}
