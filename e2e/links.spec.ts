import { expect, test } from '@playwright/test';

import { pasteText } from './scenarios/links';
import { createAppDriver } from './support/createAppDriver';

test('saves a draft from the message on the clipboard', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const app = createAppDriver(page);
  await app.launchApp();
  await page.evaluate(() =>
    navigator.clipboard.writeText(
      '2 rai, 990,000 baht https://www.google.com/maps/place/Doi+Saket/@18.8701,99.1365,17z',
    ),
  );

  await app.pressButton('Paste link');
  await app.pressButton('Save');
  await app.pressButton('Back');

  await expect(app.findControl('button', /^Doi Saket, Draft, ฿990,000/)).toBeVisible();
});

test('resolves an offline draft while its screen is open', async ({ page }) => {
  const app = createAppDriver(page);
  await app.launchApp('network=offline');
  await pasteText(app, 'https://maps.app.goo.gl/SampleLink2');
  await app.pressButton('Save');
  await app.findText('No location').waitFor();

  await app.setCondition('network=online');

  await expect(app.findControl('button', /^Open in maps/)).toBeVisible();
});
