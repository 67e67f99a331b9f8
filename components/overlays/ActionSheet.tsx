import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { BottomSheet } from './BottomSheet';

export interface SheetAction {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  onClose: () => void;
}

/** A menu within reach of the thumb. It closes when an action is chosen. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactElement {
  function handlePress(action: SheetAction): void {
    onClose();
    action.onPress();
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <ScrollView>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            icon={action.icon}
            iconColor={action.isDestructive ? 'error' : 'accent'}
            label={action.label}
            labelColor={action.isDestructive ? 'error' : 'onSurface'}
            onPress={() => handlePress(action)}
          />
        ))}
      </ScrollView>
    </BottomSheet>
  );
}
