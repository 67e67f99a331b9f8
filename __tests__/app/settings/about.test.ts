import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderApp } from '../../support/renderApp';
import { renderSettings } from '../../support/renderSettings';
import { pressButton, pressControl } from '../../support/userActions';

it('shows the version of the app', async () => {
  await renderSettings();

  expect(screen.getByText('1.0.0')).toBeVisible();
});

it('says what the backup of this platform includes', async () => {
  const expectedText = Platform.select({
    ios: /^An iCloud or computer backup of this phone includes your diary/,
    android: /^Google’s cloud backup leaves your diary out/,
  });
  await renderSettings();

  await pressButton(/^What leaves this phone/);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('links the OpenStreetMap credit to its copyright page', async () => {
  const device = await renderApp();
  const openUrl = jest.spyOn(device.systemActions, 'openUrl');
  await pressControl('tab', 'Settings');
  await pressButton('Credits');

  await pressControl('link', /© OpenStreetMap contributors/);

  expect(openUrl).toHaveBeenCalledWith('https://www.openstreetmap.org/copyright');
});
