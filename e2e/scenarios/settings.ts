import type { Scenario } from './scenario';
import type { AppDriver } from '../support/createAppDriver';

async function openSettings({ findControl, findText, t }: AppDriver) {
  await findControl('tab', t('tabs.settings')).click();
  await findText(t('storage.title')).waitFor();
}

/** The accessible name of a row is its label, followed by any value or description. */
async function openRow(app: AppDriver, label: string) {
  await openSettings(app);
  await app.pressButton(new RegExp(`^${label}(,|$)`));
  await app.findControl('dialog', label).waitFor();
}

export const SETTINGS_SCENARIOS: Scenario[] = [
  { name: 'settings', parameters: 'seed=sample', reachState: openSettings },
  {
    name: 'settings-about',
    async reachState(app) {
      await openSettings(app);
      await app.findText(app.t('settings.version')).scrollIntoViewIfNeeded();
    },
  },
  { name: 'settings-regions', reachState: (app) => openRow(app, app.t('settings.region')) },
  {
    name: 'settings-regions-no-match',
    async reachState(app) {
      await openRow(app, app.t('settings.region'));
      await app.findControl('searchbox', app.t('optionList.search')).fill('xyz');
      await app.findText(app.t('optionList.noMatchTitle')).waitFor();
    },
  },
  { name: 'settings-currencies', reachState: (app) => openRow(app, app.t('plotEdit.currency')) },
  { name: 'settings-privacy', reachState: (app) => openRow(app, app.t('privacy.title')) },
  { name: 'settings-credits', reachState: (app) => openRow(app, app.t('credits.title')) },
];
