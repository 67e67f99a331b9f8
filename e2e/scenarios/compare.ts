import { pasteText } from './links';
import type { Scenario } from './scenario';
import type { AppDriver } from '../support/createAppDriver';

const TWO_PLOTS = ['Mae Rim rice terrace', 'Longan orchard by the canal'];
const FOUR_PLOTS = [...TWO_PLOTS, 'Hang Dong meadow', 'Doi Saket hillside'];

/** Searches for each plot, because the list mounts only the rows on screen. */
async function selectPlots({ pressButton, findControl, t }: AppDriver, plotNames: string[]) {
  await pressButton(t('plotList.compare'));
  await findControl('button', t('actions.close')).waitFor();
  const searchField = findControl('searchbox', t('plotList.search'));
  for (const plotName of plotNames) {
    await searchField.fill(plotName);
    await findControl('checkbox', new RegExp(`^${plotName}`)).click();
  }
  await searchField.clear();
}

function createComparisonScenario(name: string, plotNames: string[]): Scenario {
  return {
    name,
    parameters: 'seed=sample',
    async reachState(app) {
      await selectPlots(app, plotNames);
      await app.pressButton(app.t('compare.comparePlots', { count: plotNames.length }));
      await app.findControl('button', app.t('plotDetail.share')).waitFor();
    },
  };
}

export const COMPARE_SCENARIOS: Scenario[] = [
  {
    name: 'compare-picker',
    parameters: 'seed=sample',
    reachState: (app) => selectPlots(app, ['Mae Rim rice terrace']),
  },
  {
    name: 'compare-picker-too-many',
    parameters: 'seed=sample',
    reachState: (app) => selectPlots(app, [...FOUR_PLOTS, 'Pa Sang mango orchard']),
  },
  {
    name: 'compare-picker-too-few',
    async reachState(app) {
      await pasteText(app, '18.8701, 99.1365');
      await app.pressButton(app.t('actions.save'));
      await app.pressButton(app.t('actions.back'));
      await app.pressButton(app.t('plotList.compare'));
    },
  },
  createComparisonScenario('compare-two', TWO_PLOTS),
  createComparisonScenario('compare-four', FOUR_PLOTS),
  createComparisonScenario('compare-long-values', [
    'Former tea plantation',
    'สวนลำไยสารภี',
    ...TWO_PLOTS,
  ]),
];
