import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStackNavigation } from '@/app/navigation/routes';
import type { SheetAction } from '@/components/overlays/ActionSheet';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { MenuButton } from '@/components/overlays/MenuButton';
import { useServices } from '@/context/ServicesContext';
import type { PlotDetail } from '@/core/plots/plot';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { usePlotTexts } from '@/hooks/usePlotTexts';
import { useSharePlots } from '@/hooks/useSharePlots';

interface PlotMenuButtonProps {
  plot: PlotDetail;
}

export function PlotMenuButton({ plot }: PlotMenuButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { plotService } = useServices();
  const { name } = usePlotTexts(plot);
  const sharePlots = useSharePlots();
  const deleteDialog = useDisclosure();

  const archiveAction = useAction(() => plotService.archivePlot(plot.id));
  const unarchiveAction = useAction(() => plotService.unarchivePlot(plot.id));
  const deleteAction = useAction(async () => {
    await plotService.deletePlot(plot.id);
    if (navigation.isFocused()) navigation.goBack();
  });

  const actions: SheetAction[] = [
    {
      icon: 'share-variant-outline',
      label: t('plotDetail.share'),
      onPress: () => sharePlots([plot]),
    },
    plot.status === 'archived'
      ? {
          icon: 'archive-arrow-up-outline',
          label: t('plotDetail.unarchive'),
          onPress: unarchiveAction.run,
        }
      : {
          icon: 'archive-arrow-down-outline',
          label: t('plotDetail.archive'),
          onPress: archiveAction.run,
        },
    {
      icon: 'trash-can-outline',
      label: t('plotDetail.delete'),
      isDestructive: true,
      onPress: deleteDialog.open,
    },
  ];

  return (
    <>
      <MenuButton label={t('actions.more')} title={t('plotDetail.title')} actions={actions} />
      {deleteDialog.isOpen && (
        <ConfirmDialog
          title={t('plotDetail.deleteTitle', { name })}
          message={t('plotDetail.deleteMessage')}
          onConfirm={deleteAction.run}
          onClose={deleteDialog.close}
        />
      )}
    </>
  );
}
