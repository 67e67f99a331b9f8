import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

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

/** Asks before Close, a back gesture or Android's back button leaves a changed form. */
export function useLeaveGuard({ hasChanges, isClosed, onDiscard }: LeaveGuardOptions): LeaveGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isClosed()) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  // Not an unmount cleanup: Android also unmounts the screen when it recreates the activity.
  useEffect(() => {
    if (!hasChanges) return navigation.addListener('beforeRemove', onDiscard);
  }, [hasChanges, navigation, onDiscard]);

  return {
    isAsking: blockedAction !== null,
    closeDialog: () => setBlockedAction(null),
    confirmLeave() {
      onDiscard();
      if (blockedAction) navigation.dispatch(blockedAction);
    },
  };
}
