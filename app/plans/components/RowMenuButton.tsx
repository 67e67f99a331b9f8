import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { ActionSheet, type SheetAction } from '@/components/overlays/ActionSheet';
import { useDisclosure } from '@/hooks/useDisclosure';

interface RowMenuButtonProps {
  /** The name of the row's plot or plan. */
  name: string;
  actions: SheetAction[];
}

export function RowMenuButton({ name, actions }: RowMenuButtonProps): ReactElement {
  const { t } = useTranslation();
  const menu = useDisclosure();
  return (
    <>
      <IconButton
        icon="dots-vertical"
        color="onSurfaceVariant"
        label={t('stop.actionsFor', { name })}
        onPress={menu.open}
      />
      {menu.isOpen && <ActionSheet title={name} actions={actions} onClose={menu.close} />}
    </>
  );
}
