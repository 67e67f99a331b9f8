import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/overlays/ActionSheet';
import { MenuButton } from '@/components/overlays/MenuButton';

interface RowMenuButtonProps {
  /** The name of the row's plot or plan. */
  name: string;
  actions: SheetAction[];
}

export function RowMenuButton({ name, actions }: RowMenuButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <MenuButton
      label={t('stop.actionsFor', { name })}
      title={name}
      actions={actions}
      color="onSurfaceVariant"
    />
  );
}
