import { listPlotIds } from '@/core/plans/planDetail';
import { StopLimitError } from '@/core/plans/StopLimitError';

import { createTestServices } from '../support/createTestServices';
import { createLongPlanSeed, createPlanSeed, NEAR_PLOT } from '../support/plans/planFixtures';

async function createContext(seed = createPlanSeed()) {
  const services = await createTestServices({ seed });
  const loadPlan = async () => (await services.planService.getPlanDetail('plan-1'))!;
  const loadPlotIds = async () => listPlotIds(await loadPlan());
  return { ...services, loadPlan, loadPlotIds };
}

it('creates a plan with its first stops', async () => {
  const { planService } = await createContext();

  const planId = await planService.addPlan({ name: "O'Neil; --", plannedFor: null }, ['near']);

  expect(await planService.getPlanDetail(planId)).toMatchObject({
    name: "O'Neil; --",
    locatedStops: [{ plot: { id: 'near' } }],
  });
});

it('deletes a plan with its stops', async () => {
  const { planService, device } = await createContext();

  await planService.deletePlan('plan-1');

  expect(await planService.getPlanDetail('plan-1')).toBeNull();
  expect(device.listRows('planStops')).toEqual([]);
});

it('keeps the plots of a deleted plan', async () => {
  const { planService, device } = await createContext();

  await planService.deletePlan('plan-1');

  expect(device.listRows('plots')).toHaveLength(4);
});

it('lists only the plans that contain a plot', async () => {
  const { planService } = await createContext();
  await planService.addPlan({ name: 'Plan B', plannedFor: null }, ['far']);

  expect(await planService.listPlotPlans('near')).toMatchObject([{ name: 'Plan A' }]);
});

describe('adding stops', () => {
  it('keeps a plot in a plan once', async () => {
    const { planService, loadPlotIds } = await createContext(createPlanSeed({ plotIds: ['far'] }));

    await planService.addStops('plan-1', ['near', 'far', 'near']);

    expect(await loadPlotIds()).toEqual(['far', 'near']);
  });

  it('appends a stop after earlier stops were removed', async () => {
    const { planService, loadPlotIds } = await createContext();
    await planService.removeStop('plan-1', 'far');
    await planService.removeStop('plan-1', 'near');

    await planService.addStops('plan-1', ['far']);

    expect(await loadPlotIds()).toEqual(['middle', 'far']);
  });

  it('accepts a 25th stop', async () => {
    const { planService, loadPlotIds } = await createContext(createLongPlanSeed(24));

    await planService.addStops('plan-1', ['near']);

    expect(await loadPlotIds()).toHaveLength(25);
  });

  it('adds nothing when the result would have 26 stops', async () => {
    const { planService, loadPlotIds } = await createContext(createLongPlanSeed(24));

    await expect(planService.addStops('plan-1', ['near', 'middle'])).rejects.toThrow(
      StopLimitError,
    );

    expect(await loadPlotIds()).toHaveLength(24);
  });
});

describe('stop order', () => {
  it('lists a stop without a location last', async () => {
    const { loadPlotIds } = await createContext(createPlanSeed({ plotIds: ['unlocated', 'far'] }));

    expect(await loadPlotIds()).toEqual(['far', 'unlocated']);
  });

  it('puts the stops that a new order omits last', async () => {
    const { planService, loadPlotIds } = await createContext();

    await planService.setStopOrder('plan-1', ['middle']);

    expect(await loadPlotIds()).toEqual(['middle', 'far', 'near']);
  });
});

it.each([
  ['2027-01-16', '2027-01-16T00:30:00+07:00', true],
  ['2027-01-16', '2027-01-15T23:30:00-08:00', false],
  [null, '2027-01-16T09:00:00+07:00', false],
])(
  'for the plan date %s and a visit at %s, isVisited is %s',
  async (plannedFor, visitedAt, isVisited) => {
    const plots = [{ ...NEAR_PLOT, visits: [{ visitedAt }] }];
    const { loadPlan } = await createContext(
      createPlanSeed({ plannedFor, plotIds: ['near'] }, plots),
    );

    expect((await loadPlan()).locatedStops).toMatchObject([{ isVisited }]);
  },
);
