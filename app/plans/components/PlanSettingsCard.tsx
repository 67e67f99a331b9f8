import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, RowDivider } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import type { PlanDetail } from '@/core/plans/planDetail';
import { useDisclosure } from '@/hooks/useDisclosure';

import { PlanDateSheet } from './PlanDateSheet';
import { RenamePlanDialog } from './RenamePlanDialog';
import { usePlanTexts } from '../hooks/usePlanTexts';

interface PlanSettingsCardProps {
  plan: PlanDetail;
}

export function PlanSettingsCard({ plan }: PlanSettingsCardProps): ReactElement {
  const { t } = useTranslation();
  const { date } = usePlanTexts(plan);
  const renameDialog = useDisclosure();
  const dateSheet = useDisclosure();

  return (
    <Card>
      <ListRow
        icon="pencil-outline"
        label={t('plan.name')}
        value={plan.name}
        trailingIcon="chevron-right"
        onPress={renameDialog.open}
      />
      <RowDivider />
      <ListRow
        icon="calendar-outline"
        label={t('datePicker.label')}
        value={date}
        trailingIcon="chevron-right"
        onPress={dateSheet.open}
      />
      {renameDialog.isOpen && <RenamePlanDialog plan={plan} onClose={renameDialog.close} />}
      {dateSheet.isOpen && <PlanDateSheet plan={plan} onClose={dateSheet.close} />}
    </Card>
  );
}
