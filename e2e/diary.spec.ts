import { expect, test } from '@playwright/test';

import { createAppDriver } from './support/createAppDriver';

test('a plot is captured, edited, revisited, reloaded and deleted', async ({ page }) => {
  const { launchApp, pressButton, enterText, findText, findControl } = createAppDriver(page);
  await launchApp();

  await test.step('capture', async () => {
    await pressButton('Quick capture');
    await pressButton('Take another');
    await expect(findText('2 photos')).toBeVisible();
    await pressButton('5 stars');
    await pressButton('Save');
    await expect(findText('Untitled plot')).toBeVisible();
  });

  await test.step('edit', async () => {
    await pressButton('Add name, size and price');
    await enterText('Name', 'Rice terrace');
    await enterText('Square wah', '450');
    await enterText('Price', '9.9 แสน');
    await page.locator('select[aria-label="Soil"]').selectOption('Laterite');
    await pressButton('Save');
    await expect(findText('฿880,000 / rai')).toBeVisible();
    await expect(findText('Laterite')).toBeVisible();
  });

  await test.step('revisit', async () => {
    await pressButton('Add visit');
    await pressButton('2 stars');
    await pressButton('Save');
    await expect(findText('3.5')).toBeVisible();
  });

  await test.step('reload', async () => {
    await page.reload();
    await pressButton(/^Rice terrace, ฿990,000/);
    await expect(findControl('button', 'Photo 2').locator('img')).toHaveJSProperty(
      'naturalWidth',
      1200,
    );
  });

  await test.step('delete', async () => {
    await pressButton('More actions');
    await pressButton('Delete plot');
    await pressButton('Delete');
    await expect(findText('Standing on a plot?')).toBeVisible();
  });
});

test('an unfinished capture comes back after a reload', async ({ page }) => {
  const { launchApp, pressButton, findText } = createAppDriver(page);
  await launchApp();
  await pressButton('Quick capture');
  await pressButton('Take another');
  await expect(findText('2 photos')).toBeVisible();

  await page.reload();

  await expect(findText('Picked up where you left off.')).toBeVisible();
  await expect(findText('2 photos')).toBeVisible();
});
