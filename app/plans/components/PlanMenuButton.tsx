import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStackNavigation } from '@/app/navigation/routes';
import { IconButton } from '@/components/IconButton';
import { ActionSheet, type SheetAction } from '@/components/overlays/ActionSheet';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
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
  const menu = useDisclosure();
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
      <IconButton icon="dots-vertical" label={t('actions.more')} onPress={menu.open} />
      {menu.isOpen && (
        <ActionSheet title={t('plan.title')} actions={actions} onClose={menu.close} />
      )}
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
