import type { TFunction } from 'i18next';
import type { AccessibilityProps } from 'react-native';

import type { SheetAction } from '@/components/overlays/ActionSheet';

export function createRemoveAction(t: TFunction, onPress: () => void): SheetAction {
  return { icon: 'playlist-remove', label: t('stop.removeFromPlan'), isDestructive: true, onPress };
}

/** Offers a row's menu through the actions menu of VoiceOver and TalkBack. */
export function getAccessibilityActionProps(actions: SheetAction[]): AccessibilityProps {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
}
