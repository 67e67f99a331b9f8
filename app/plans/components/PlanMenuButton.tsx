import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStackNavigation } from '@/app/navigation/routes';
import type { SheetAction } from '@/components/overlays/ActionSheet';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { MenuButton } from '@/components/overlays/MenuButton';
import { useServices } from '@/context/ServicesContext';
import type { PlanDetail } from '@/core/plans/planDetail';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';

import { PlanDateSheet } from './PlanDateSheet';
import { RenamePlanDialog } from './RenamePlanDialog';

interface PlanMenuButtonProps {
  plan: PlanDetail;
}

export function PlanMenuButton({ plan }: PlanMenuButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { planService } = useServices();
  const renameDialog = useDisclosure();
  const dateSheet = useDisclosure();
  const deleteDialog = useDisclosure();

  const deleteAction = useAction(async () => {
    await planService.deletePlan(plan.id);
    if (navigation.isFocused()) navigation.goBack();
  });

  const actions: SheetAction[] = [
    { icon: 'pencil-outline', label: t('plan.rename'), onPress: renameDialog.open },
    { icon: 'calendar-outline', label: t('plan.changeDate'), onPress: dateSheet.open },
    {
      icon: 'trash-can-outline',
      label: t('plan.delete'),
      isDestructive: true,
      onPress: deleteDialog.open,
    },
  ];

  return (
    <>
      <MenuButton label={t('actions.more')} title={t('plan.title')} actions={actions} />
      {renameDialog.isOpen && <RenamePlanDialog plan={plan} onClose={renameDialog.close} />}
      {dateSheet.isOpen && <PlanDateSheet plan={plan} onClose={dateSheet.close} />}
      {deleteDialog.isOpen && (
        <ConfirmDialog
          title={t('plan.deleteTitle', { name: plan.name })}
          message={t('plan.deleteMessage')}
          onConfirm={deleteAction.run}
          onClose={deleteDialog.close}
        />
      )}
    </>
  );
}
