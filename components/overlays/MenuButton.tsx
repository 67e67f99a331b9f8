import type { ReactElement } from 'react';

import type { ColorToken } from '@/constants/colors';
import { useDisclosure } from '@/hooks/useDisclosure';

import { IconButton } from '../IconButton';
import { ActionSheet, type SheetAction } from './ActionSheet';

interface MenuButtonProps {
  /** Read by screen readers. */
  label: string;
  /** The title of the sheet. */
  title: string;
  actions: SheetAction[];
  color?: ColorToken;
}

export function MenuButton({ label, title, actions, color }: MenuButtonProps): ReactElement {
  const menu = useDisclosure();
  return (
    <>
      <IconButton icon="dots-vertical" color={color} label={label} onPress={menu.open} />
      {menu.isOpen && <ActionSheet title={title} actions={actions} onClose={menu.close} />}
    </>
  );
}
