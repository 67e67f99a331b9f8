import type { Scenario } from './scenario';

export const PLOT_LIST_SCENARIOS: Scenario[] = [
  { name: 'plots-first-run' },
  { name: 'plots-list', parameters: 'seed=sample' },
  {
    name: 'plots-sort-menu',
    parameters: 'seed=sample',
    reachState: ({ pressButton, t }) =>
      pressButton(t('plotList.sortedBy', { order: t('plotList.sortOrder.newest') })),
  },
  {
    name: 'plots-archived',
    parameters: 'seed=sample',
    reachState: ({ findControl, t }) => findControl('checkbox', t('plotList.archived')).click(),
  },
  {
    name: 'plots-no-match',
    parameters: 'seed=sample',
    async reachState({ findControl, findText, t }) {
      await findControl('searchbox', t('plotList.search')).fill('beach');
      await findText(t('plotList.noMatchTitle')).waitFor();
    },
  },
];
