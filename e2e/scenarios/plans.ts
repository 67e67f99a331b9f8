import { MAX_STOP_COUNT } from '@/core/plans/plan';

import type { Scenario } from './scenario';
import type { AppDriver } from '../support/createAppDriver';

const NORTH_LOOP = /^Saturday, north loop/;
const FIRST_STOP_NAME = 'Mae Rim rice terrace';

function openPlansTab({ findControl, t }: AppDriver) {
  return findControl('tab', t('tabs.plans')).click();
}

export async function openPlan(app: AppDriver, name: RegExp) {
  await openPlansTab(app);
  await app.pressButton(name);
  await app.findControl('button', app.t('route.openMap')).waitFor();
}

async function createPlan(app: AppDriver) {
  await openPlansTab(app);
  await app.pressButton(app.t('plan.new'));
  await app.pressButton(app.t('plan.create'));
  await app.findText(app.t('planDetail.emptyTitle')).waitFor();
}

/** Selects the newest plots of the seed `heavy`, whose names end in 200, 199 and so on. */
async function selectGeneratedPlots(app: AppDriver, plotCount: number) {
  await createPlan(app);
  await app.pressButton(app.t('addStops.title'));
  for (let index = 0; index < plotCount; index++) {
    const checkbox = app.findControl('checkbox', new RegExp(`^[^,]+ ${200 - index},`));
    await checkbox.click();
    // The list mounts the next row only near the visible area.
    await checkbox.evaluate((element) => element.scrollIntoView());
  }
}

function waitUntilRoutedFromPosition({ phone, t }: AppDriver) {
  const provisionalLeg = new RegExp(`, (${t('stop.start')}|${t('route.estimate')})$`);
  return phone.getByRole('button', { name: provisionalLeg }).first().waitFor({ state: 'detached' });
}

/** Opens a sample plan, then presses the buttons that `getButtonNames` lists. */
function createPlanScenario(
  name: string,
  conditions: string,
  getButtonNames: (t: AppDriver['t']) => string[] = () => [],
): Scenario {
  return {
    name,
    parameters: `seed=sample&${conditions}`,
    async reachState(app) {
      await openPlan(app, NORTH_LOOP);
      for (const buttonName of getButtonNames(app.t)) await app.pressButton(buttonName);
    },
  };
}

export const PLAN_SCENARIOS: Scenario[] = [
  { name: 'plans-empty', parameters: 'seed=empty', reachState: openPlansTab },
  { name: 'plans-list', parameters: 'seed=sample', reachState: openPlansTab },
  { name: 'plan-no-stops', parameters: 'seed=empty', reachState: createPlan },
  {
    name: 'plan-new',
    parameters: 'seed=sample',
    async reachState(app) {
      await openPlansTab(app);
      await app.pressButton(app.t('plan.new'));
    },
  },
  {
    name: 'plan-routed-with-no-location-stop',
    parameters: 'seed=sample',
    async reachState(app) {
      await openPlan(app, NORTH_LOOP);
      await waitUntilRoutedFromPosition(app);
    },
  },
  {
    ...createPlanScenario('plan-routing', 'location=slow', (t) => [t('planDetail.orderFromHere')]),
    isBusy: true,
  },
  createPlanScenario('plan-offline-saved', 'network=offline'),
  createPlanScenario('plan-estimate', 'network=offline', (t) => [t('planDetail.orderFromHere')]),
  createPlanScenario('plan-no-times', 'routing=fake', (t) => [t('planDetail.orderFromHere')]),
  createPlanScenario('plan-denied', 'location=denied', (t) => [t('planDetail.orderFromHere')]),
  createPlanScenario('plan-map', '', (t) => [t('route.openMap')]),
  createPlanScenario('plan-stop-menu', '', (t) => [
    t('stop.actionsFor', { name: FIRST_STOP_NAME }),
  ]),
  createPlanScenario('plan-remove-stop', '', (t) => [
    t('stop.actionsFor', { name: FIRST_STOP_NAME }),
    t('stop.removeFromPlan'),
  ]),
  createPlanScenario('plan-date', '', (t) => [t('actions.more'), t('plan.changeDate')]),
  createPlanScenario('plan-delete', '', (t) => [t('actions.more'), t('plan.delete')]),
  {
    name: 'plan-past',
    parameters: 'seed=sample',
    reachState: (app) => openPlan(app, /^Lamphun orchards/),
  },
  {
    name: 'plan-add-stops',
    parameters: 'seed=sample',
    async reachState(app) {
      await openPlan(app, NORTH_LOOP);
      await app.pressButton(app.t('addStops.title'));
      await app.phone.getByRole('checkbox').first().click();
    },
  },
  {
    name: 'plan-add-stops-empty',
    parameters: 'seed=empty',
    async reachState(app) {
      await createPlan(app);
      await app.pressButton(app.t('addStops.title'));
    },
  },
  {
    name: 'plan-25-stops',
    parameters: 'seed=heavy',
    async reachState(app) {
      await selectGeneratedPlots(app, MAX_STOP_COUNT);
      await app.pressButton(app.t('addStops.confirm', { count: MAX_STOP_COUNT }));
      await app.pressButton(app.t('planDetail.orderFromHere'));
      await app.findText(app.t('planDetail.orderedFromHere')).waitFor();
    },
  },
  {
    name: 'plan-add-plot',
    parameters: 'seed=sample',
    async reachState({ openPlot, pressButton, t }) {
      await openPlot(FIRST_STOP_NAME);
      await pressButton(t('plotPlans.addToPlan'));
    },
  },
  {
    name: 'plans-of-plot',
    parameters: 'seed=sample',
    async reachState({ openPlot, findText, t }) {
      await openPlot(FIRST_STOP_NAME);
      await findText(t('plotPlans.swipeHint')).scrollIntoViewIfNeeded();
    },
  },
];
