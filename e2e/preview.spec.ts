import { expect, test } from '@playwright/test';

import { createAppDriver } from './support/createAppDriver';

test('seed=large shows 2,000 plots', async ({ page }) => {
  const { launchApp, findText } = createAppDriver(page);

  await launchApp('seed=large');

  await expect(findText('2,000 plots')).toBeVisible();
});

test('a covered list mounts only the rows of one screen', async ({ page }) => {
  const { launchApp, pressButton, findText, phone } = createAppDriver(page);
  await launchApp('seed=heavy');

  await pressButton(/^[^,]+ 200,/);
  await findText('Add visit').waitFor();

  expect(await phone.getByLabel(', 5 visits').count()).toBeLessThan(30);
});

test('a dev control replaces the diary with the sample', async ({ page }) => {
  const { launchApp, setCondition, findText } = createAppDriver(page);
  await launchApp();

  await setCondition('seed=sample');

  await expect(findText('14 plots · 2 drafts')).toBeVisible();
});

test('the diary opens again after the database was unopenable', async ({ page }) => {
  const { launchApp, setCondition, findText } = createAppDriver(page);
  await launchApp('seed=sample');
  await setCondition('database=unopenable');
  await findText('Could not open your diary').waitFor();

  await setCondition('database=normal');

  await expect(findText('14 plots · 2 drafts')).toBeVisible();
});

test('allowing location during a capture gets a fix', async ({ page }) => {
  const { launchApp, pressButton, setCondition, findText } = createAppDriver(page);
  await launchApp('location=denied');
  await pressButton('Quick capture');
  await findText('Location access is off.').waitFor();

  await setCondition('location=normal');

  await expect(findText('Location found')).toBeVisible();
});

test('a wide window shows a phone-sized column', async ({ page }) => {
  const { launchApp, phone } = createAppDriver(page);
  await page.setViewportSize({ width: 1400, height: 900 });

  await launchApp();

  expect(await phone.boundingBox()).toMatchObject({ width: 390, height: 844 });
});

test('the preview contacts only localhost', async ({ page }) => {
  const { launchApp, openPlot } = createAppDriver(page);
  const hostnames = new Set<string>();
  page.on('request', (request) => {
    if (request.url().startsWith('http')) hostnames.add(new URL(request.url()).hostname);
  });

  await launchApp('seed=sample');
  await openPlot('Mae Rim rice terrace');

  expect([...hostnames]).toEqual(['localhost']);
});
