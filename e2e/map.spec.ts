import { expect, type Locator, type Page, test } from '@playwright/test';

import { openPinPicker, openPlotsMap } from './scenarios/maps';
import { createAppDriver } from './support/createAppDriver';

async function getCentre(locator: Locator) {
  // Waits until the element is visible and has stopped moving.
  await locator.hover();
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

async function dragMouse(page: Page, start, offset) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + offset.x, start.y + offset.y, { steps: 20 });
  await page.mouse.up();
}

async function launchPlotsMap(page: Page) {
  const app = createAppDriver(page);
  await app.launchApp('seed=sample');
  await openPlotsMap(app);
  return {
    ...app,
    pin: app.findControl('button', 'Pa Sang mango orchard'),
    card: app.findControl('button', /^Pa Sang mango orchard, /),
    scale: app.findControl('img', /^Map scale/),
  };
}

async function launchPinPicker(page: Page) {
  const app = createAppDriver(page);
  await app.launchApp();
  await openPinPicker(app, 'movePin');
  return {
    ...app,
    pinCentre: await getCentre(app.findControl('img', 'Pin at 18.88712, 98.95645')),
    field: app.findControl('textbox', 'Coordinates'),
    scale: app.findControl('img', /^Map scale/),
  };
}

test('a pin shows its card, which opens the plot', async ({ page }) => {
  const { pin, card, findControl } = await launchPlotsMap(page);

  await pin.click();
  await card.click();

  await expect(findControl('button', 'Add visit')).toBeVisible();
});

test('a drag that starts on a pin pans the map and selects nothing', async ({ page }) => {
  const { pin, card } = await launchPlotsMap(page);
  const start = await getCentre(pin);

  await dragMouse(page, start, { x: 0, y: -100 });

  expect((await getCentre(pin)).y).toBeLessThan(start.y - 60);
  await expect(card).toBeHidden();
});

test('a cluster zooms the map in', async ({ page }) => {
  const { scale, pressButton } = await launchPlotsMap(page);
  const initialScale = (await scale.textContent())!;

  await pressButton(/^Group of/);

  await expect(scale).not.toHaveText(initialScale);
});

test('the zoom buttons change the scale', async ({ page }) => {
  const { scale, pressButton } = await launchPinPicker(page);

  await pressButton('Zoom out');

  await expect(scale).toHaveText('200 m');
});

test('a double tap zooms in and leaves the pin', async ({ page }) => {
  const { pinCentre, field, scale } = await launchPinPicker(page);

  await page.mouse.dblclick(pinCentre.x + 80, pinCentre.y + 80);

  await expect(scale).toHaveText('50 m');
  await expect(field).toHaveValue('18.88712, 98.95645');
});

test('a tap moves the pin', async ({ page }) => {
  const { pinCentre, field } = await launchPinPicker(page);

  await page.mouse.click(pinCentre.x + 80, pinCentre.y + 80);

  await expect(field).toHaveValue(/^18\.886\d+, 98\.957\d+$/);
});

test('a dragged pin replaces the fix', async ({ page }) => {
  const { pinCentre, pressButton, findText } = await launchPinPicker(page);

  await dragMouse(page, pinCentre, { x: -80, y: -110 });
  await pressButton('Done');

  await expect(findText('Pin placed')).toBeVisible();
  await expect(findText(/^18\.888\d+, 98\.955\d+$/)).toBeVisible();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a pinch zooms in', async ({ page }) => {
    const { pinCentre, scale } = await launchPinPicker(page);
    const session = await page.context().newCDPSession(page);

    function dispatchTouch(type, radius: number) {
      const touchPoints = [-radius, radius].map((offset, id) => ({
        id,
        x: pinCentre.x + offset,
        y: pinCentre.y + 120,
      }));
      return session.send('Input.dispatchTouchEvent', { type, touchPoints });
    }

    await dispatchTouch('touchStart', 50);
    for (let radius = 55; radius <= 120; radius += 5) await dispatchTouch('touchMove', radius);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    await expect(scale).toHaveText('50 m');
  });
});
