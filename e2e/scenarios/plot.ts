import type { Scenario } from './scenario';
import type { AppDriver } from '../support/createAppDriver';

/** Opens a sample plot, then presses the buttons that `getButtonNames` lists. */
function createPlotScenario(
  name: string,
  getButtonNames: (t: AppDriver['t']) => string[],
): Scenario {
  return {
    name,
    parameters: 'seed=sample',
    async reachState({ openPlot, pressButton, t }) {
      await openPlot('Mae Rim rice terrace');
      for (const buttonName of getButtonNames(t)) await pressButton(buttonName);
    },
  };
}

export const PLOT_SCENARIOS: Scenario[] = [
  createPlotScenario('plot-detail', () => []),
  createPlotScenario('plot-menu', (t) => [t('actions.more')]),
  createPlotScenario('plot-delete-dialog', (t) => [t('actions.more'), t('plotDetail.delete')]),
  createPlotScenario('plot-add-page-menu', (t) => [t('images.deedScan.add')]),
  createPlotScenario('plot-deed-viewer', (t) => [t('images.deedScan.name', { number: 1 })]),
  createPlotScenario('plot-edit', (t) => [t('plotDetail.edit')]),
  createPlotScenario('visit-new', (t) => [t('plotDetail.addVisit')]),
  {
    name: 'plot-edit-errors',
    parameters: 'seed=sample',
    async reachState({ openPlot, pressButton, enterText, t }) {
      await openPlot('Doi Saket hillside');
      await pressButton(t('plotDetail.edit'));
      await enterText(t('area.unit.rai'), '1.5');
      await enterText(t('plotEdit.price'), '$30000');
      await pressButton(t('actions.save'));
    },
  },
  {
    name: 'plot-long-name',
    parameters: 'seed=sample',
    reachState: ({ openPlot }) => openPlot('Former tea plantation'),
  },
  {
    name: 'visit-edit',
    parameters: 'seed=sample',
    async reachState({ openPlot, pressButton }) {
      await openPlot('Mae Rim rice terrace');
      await pressButton(/Quiet at noon/);
    },
  },
  {
    name: 'visit-date-picker',
    parameters: 'seed=sample',
    async reachState({ openPlot, pressButton, t }) {
      await openPlot('Mae Rim rice terrace');
      await pressButton(/Quiet at noon/);
      await pressButton(new RegExp(`^${t('datePicker.label')},`));
    },
  },
];
