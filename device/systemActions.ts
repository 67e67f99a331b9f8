import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings, openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Share } from 'react-native';

import type { SystemActions } from '@/core/dependencies/system';

const WAKE_LOCK_TAG = 'long-running-task';

export const systemActions: SystemActions = {
  async openUrl(url) {
    await openURL(url);
  },
  openSettings,
  async shareText(text) {
    await Share.share({ message: text });
  },
  shareZipFile: (uri) => shareAsync(uri, { mimeType: 'application/zip' }),
  triggerHaptic(kind) {
    const feedback =
      kind === 'success' ? notificationAsync(NotificationFeedbackType.Success) : selectionAsync();
    // The action that triggered the feedback has succeeded with or without it.
    feedback.catch(() => undefined);
  },
  acquireWakeLock() {
    // Both calls reject on Android while the app has no activity, and so no window to keep on.
    activateKeepAwakeAsync(WAKE_LOCK_TAG).catch(() => undefined);
    return () => {
      deactivateKeepAwake(WAKE_LOCK_TAG).catch(() => undefined);
    };
  },
  hideSplashScreen,
};
