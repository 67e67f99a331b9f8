import { expect, test } from '@playwright/test';

import type { Language } from '@/core/settings/settings';

import { SCENARIOS } from './scenarios';
import { findControlFaults, findTextFaults } from './support/findLayoutFaults';
import { openScenario } from './support/openScenario';

// Thai has the tallest lines, Russian the longest words and Japanese the widest glyphs.
const languages = (process.env.LAYOUT_LANGUAGES ?? 'th,ru,ja').split(',') as Language[];
const fontScale = Number(process.env.LAYOUT_FONT_SCALE ?? 2);

test.use({ viewport: { width: 320, height: 676 } });

for (const language of languages) {
  for (const scenario of SCENARIOS) {
    test(`${scenario.name} fits a narrow screen in ${language} at font scale ${fontScale}`, async ({
      page,
    }) => {
      const { phone } = await openScenario(page, scenario, { language, fontScale });

      expect.soft(await findTextFaults(phone)).toEqual([]);
      expect.soft(await findControlFaults(phone)).toEqual([]);
    });
  }
}
