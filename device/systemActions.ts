import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { openSettings, openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Share } from 'react-native';

import type { SystemActions } from '@/core/dependencies/system';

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
  hideSplashScreen,
};
