import type { Page } from '@playwright/test';

import type { Language } from '@/core/settings/settings';
import { createI18n } from '@/locales/createI18n';

const LAUNCH_TIMEOUT_MS = 220_000;

export interface DisplayOptions {
  language?: Language;
  fontScale?: number;
}

export type AppDriver = ReturnType<typeof createAppDriver>;

/** Drives the preview as a user in Thailand whose phone is set to `language`. */
export function createAppDriver(
  page: Page,
  { language = 'en', fontScale = 1 }: DisplayOptions = {},
) {
  const phone = page.locator('#phone');
  const { t } = createI18n(language);

  /** A dialog or sheet comes after the screen under it, so the last match is the topmost. */
  function findControl(role: Parameters<Page['getByRole']>[0], name: string | RegExp) {
    return phone.getByRole(role, { name, exact: true }).last();
  }

  async function pressButton(name: string | RegExp) {
    await findControl('button', name).click();
  }

  return {
    page,
    phone,
    t,
    findControl,
    pressButton,

    /** `parameters` is a query string such as `seed=sample&network=offline`. */
    async launchApp(parameters = '') {
      await page.goto(`/?locale=${language}-TH&fontScale=${fontScale}&${parameters}`);
      await phone.getByRole('heading').first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
    },

    findText: (text: string | RegExp) =>
      phone.getByText(text, { exact: true }).filter({ visible: true }).last(),

    enterText: (label: string, text: string) => findControl('textbox', label).fill(text),

    /** Presses a dev control, such as `network=online`. */
    setCondition: (condition: string) =>
      page.getByRole('button', { name: condition, exact: true }).click(),

    /** Searches first, because the list mounts only the rows on screen. */
    async openPlot(name: string) {
      await findControl('searchbox', t('plotList.search')).fill(name);
      await pressButton(new RegExp(`^${name}`));
      await findControl('button', t('plotDetail.edit')).waitFor();
    },
  };
}
