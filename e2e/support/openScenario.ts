import { expect, type Page } from '@playwright/test';

import { createAppDriver, type DisplayOptions } from './createAppDriver';
import type { Scenario } from '../scenarios/scenario';

/** Longer than every transition and ripple. */
const ANIMATION_DURATION_MS = 400;

export async function openScenario(page: Page, scenario: Scenario, displayOptions: DisplayOptions) {
  const app = createAppDriver(page, displayOptions);
  await app.launchApp(scenario.parameters);
  await scenario.reachState?.(app);
  if (!scenario.isBusy) {
    await expect(app.phone.getByLabel(app.t('status.loading'), { exact: true })).toHaveCount(0);
    await expect(app.phone.locator('[aria-busy=true]')).toHaveCount(0);
  }
  // A phone has no hover state.
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  return app;
}
