import { notificationAsync, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings, openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { systemActions } from '@/device/systemActions';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(), openURL: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('opens a URL', async () => {
  await systemActions.openUrl('geo:18.79,98.98');

  expect(openURL).toHaveBeenCalledWith('geo:18.79,98.98');
});

it('rejects when no app handles the URL', async () => {
  openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(systemActions.openUrl('geo:18.79,98.98')).rejects.toThrow('Unable to open URL');
});

it('opens the system settings', async () => {
  await systemActions.openSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await systemActions.shareText('2-1-50 rai');

  expect(share).toHaveBeenCalledWith({ message: '2-1-50 rai' });
});

it('shares a ZIP file with its MIME type', async () => {
  await systemActions.shareZipFile('file:///cache/a.zip');

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/a.zip', { mimeType: 'application/zip' });
});

it('triggers success feedback', () => {
  systemActions.triggerHaptic('success');

  expect(notificationAsync).toHaveBeenCalledWith('success');
});

it('triggers selection feedback', () => {
  systemActions.triggerHaptic('selection');

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

it('acquires a wake lock', () => {
  systemActions.acquireWakeLock();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('long-running-task');
});

it('releases the wake lock with the same tag', () => {
  const releaseWakeLock = systemActions.acquireWakeLock();

  releaseWakeLock();

  expect(deactivateKeepAwake).toHaveBeenCalledWith('long-running-task');
});
