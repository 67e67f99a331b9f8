import { expect, type Locator, type Page, test } from '@playwright/test';

import { openPlan } from './scenarios/plans';
import { createAppDriver } from './support/createAppDriver';

/** Moves in steps, because a gesture handler ignores a single jump. */
async function dragBy(page: Page, target: Locator, deltaX: number, deltaY: number) {
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 5 });
  await page.mouse.up();
}

/** Uses the DevTools protocol, because Playwright's touchscreen can only tap. */
async function dragDownByTouch(page: Page, target: Locator, deltaY: number) {
  const { x, y } = (await target.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (let offsetY = 0; offsetY <= deltaY; offsetY += 8) {
    const touchPoints = [{ x, y: y + offsetY }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('dragging a stop by its number reorders and reroutes the plan', async ({ page }) => {
  const app = createAppDriver(page);
  await app.launchApp('seed=sample');
  await openPlan(app, /^Second look/);

  await dragBy(page, app.phone.getByText('1', { exact: true }).first(), 0, 80);

  await expect(app.findControl('button', /^Stop 2, Hang Dong meadow, \d+ min/)).toBeVisible();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('dragging a stop by its number reorders the plan', async ({ page }) => {
    const app = createAppDriver(page);
    await app.launchApp('seed=sample');
    await openPlan(app, /^Second look/);

    await dragDownByTouch(page, app.phone.getByText('1', { exact: true }).first(), 80);

    await expect(app.findControl('button', /^Stop 2, Hang Dong meadow/)).toBeVisible();
  });
});

test('swiping a plan row and confirming removes the plot from the plan', async ({ page }) => {
  const app = createAppDriver(page);
  await app.launchApp('seed=sample');
  await app.openPlot('Hang Dong meadow');

  await dragBy(page, app.findControl('button', /^Second look/), -140, 0);
  await app.pressButton('Remove');

  await expect(app.findText('Not in any plan yet.')).toBeVisible();
});

test('the stops, the map and the cards scroll as one page', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 520 });
  const app = createAppDriver(page);
  await app.launchApp('seed=sample');
  await openPlan(app, /^Lamphun orchards/);

  await app.findControl('button', /^Stop 1,/).hover();
  await page.mouse.wheel(0, 2000);

  await expect(app.findControl('link', 'Fix the map')).toBeInViewport();
  await expect(app.findControl('button', /^Stop 1,/)).not.toBeInViewport();
});

test('a tap on a drag handle leaves the rows pressable', async ({ page }) => {
  const app = createAppDriver(page);
  await app.launchApp('seed=sample');
  await openPlan(app, /^Second look/);

  await app.phone.getByText('1', { exact: true }).first().click();
  await app.pressButton(/^Stop 1,/);

  await expect(app.findControl('heading', 'Hang Dong meadow')).toBeVisible();
});

test('a plan row opens its plan after a cancelled swipe', async ({ page }) => {
  const app = createAppDriver(page);
  await app.launchApp('seed=sample');
  await app.openPlot('Hang Dong meadow');
  await dragBy(page, app.findControl('button', /^Second look/), -140, 0);
  await app.pressButton('Cancel');

  await app.pressButton(/^Second look/);

  await expect(app.findControl('button', 'Order from here')).toBeVisible();
});
