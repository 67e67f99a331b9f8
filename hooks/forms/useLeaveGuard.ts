import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

interface LeaveGuardOptions {
  hasChanges: boolean;
  isClosed: () => boolean;
  onDiscard: () => void;
}

export interface LeaveGuard {
  isAsking: boolean;
  confirmLeave: () => void;
  closeDialog: () => void;
}

/** Discards the form on Close or Android's back button, after asking if it has changes. */
export function useLeaveGuard({ hasChanges, isClosed, onDiscard }: LeaveGuardOptions): LeaveGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  function discardAndLeave(action: NavigationAction): void {
    onDiscard();
    navigation.dispatch(action);
  }

  // Not an unmount cleanup: Android also unmounts the screen when it recreates the activity.
  usePreventRemove(true, ({ data: { action } }) => {
    if (isClosed()) {
      // A running save navigates when it ends, which after a GO_BACK would remove another screen.
      if (action.type !== 'GO_BACK') navigation.dispatch(action);
    } else if (hasChanges) {
      setBlockedAction(action);
    } else {
      discardAndLeave(action);
    }
  });

  return {
    isAsking: blockedAction !== null,
    closeDialog: () => setBlockedAction(null),
    confirmLeave() {
      if (blockedAction) discardAndLeave(blockedAction);
    },
  };
}
