import { test } from '@playwright/test';

import type { Language } from '@/core/settings/settings';

import { SCENARIOS } from './scenarios';
import { openScenario } from './support/openScenario';

const language = process.env.SCREENSHOT_LANGUAGE ?? 'en';
const theme = process.env.SCREENSHOT_THEME ?? 'light';
const fontScale = process.env.SCREENSHOT_FONT_SCALE ?? '1';
const size = process.env.SCREENSHOT_SIZE ?? '390x844';
const DEV_CONTROLS_HEIGHT = 36;
const [width, height] = size.split('x').map(Number);
const outputDirectory = `screenshots/${language}-${theme}-${fontScale}-${size}`;

test.use({
  colorScheme: theme as 'light' | 'dark',
  viewport: { width, height: height + DEV_CONTROLS_HEIGHT },
  deviceScaleFactor: 2,
});

for (const scenario of SCENARIOS) {
  test(scenario.name, async ({ page }) => {
    const app = await openScenario(page, scenario, {
      language: language as Language,
      fontScale: Number(fontScale),
    });
    await app.phone.screenshot({ path: `${outputDirectory}/${scenario.name}.png` });
  });
}
