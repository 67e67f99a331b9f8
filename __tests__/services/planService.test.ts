import { listPlotIds } from '@/core/plans/planDetail';
import { StopLimitError } from '@/core/plans/StopLimitError';

import { createTestServices } from '../support/createTestServices';
import { createLongPlanSeed, createPlanSeed, NEAR_PLOT } from '../support/plans/planFixtures';

async function createServices(seed = createPlanSeed()) {
  const services = await createTestServices({ seed });
  const loadPlan = async () => (await services.planService.getPlanDetail('plan-1'))!;
  const loadPlotIds = async () => listPlotIds(await loadPlan());
  return { ...services, loadPlan, loadPlotIds };
}

it('creates a plan with its first stops', async () => {
  const { planService } = await createServices();

  const planId = await planService.addPlan({ name: "O'Neil; --", plannedFor: null }, ['near']);

  expect(await planService.getPlanDetail(planId)).toMatchObject({
    name: "O'Neil; --",
    locatedStops: [{ plot: { id: 'near' } }],
  });
});

it('deletes a plan with its stops and keeps the plots', async () => {
  const { planService, device } = await createServices();

  await planService.deletePlan('plan-1');

  expect(await planService.getPlanDetail('plan-1')).toBeNull();
  expect(device.listRows('planStops')).toEqual([]);
  expect(device.listRows('plots')).toHaveLength(4);
});

it('lists only the plans that contain a plot', async () => {
  const { planService } = await createServices();
  await planService.addPlan({ name: 'Plan B', plannedFor: null }, ['far']);

  expect(await planService.listPlotPlans('near')).toMatchObject([{ name: 'Plan A' }]);
});

describe('adding stops', () => {
  it('keeps a plot in a plan once', async () => {
    const { planService, loadPlotIds } = await createServices(createPlanSeed({ plotIds: ['far'] }));

    await planService.addStops('plan-1', ['near', 'far', 'near']);

    expect(await loadPlotIds()).toEqual(['far', 'near']);
  });

  it('appends a stop after earlier stops were removed', async () => {
    const { planService, loadPlotIds } = await createServices();
    await planService.removeStop('plan-1', 'far');
    await planService.removeStop('plan-1', 'near');

    await planService.addStops('plan-1', ['far']);

    expect(await loadPlotIds()).toEqual(['middle', 'far']);
  });

  it('accepts a 25th stop', async () => {
    const { planService, loadPlotIds } = await createServices(createLongPlanSeed(24));

    await planService.addStops('plan-1', ['near']);

    expect(await loadPlotIds()).toHaveLength(25);
  });

  it('adds nothing when the result would have 26 stops', async () => {
    const { planService, loadPlotIds } = await createServices(createLongPlanSeed(24));

    await expect(planService.addStops('plan-1', ['near', 'middle'])).rejects.toThrow(
      StopLimitError,
    );

    expect(await loadPlotIds()).toHaveLength(24);
  });
});

describe('stop order', () => {
  it('lists a stop without a location last', async () => {
    const { loadPlotIds } = await createServices(createPlanSeed({ plotIds: ['unlocated', 'far'] }));

    expect(await loadPlotIds()).toEqual(['far', 'unlocated']);
  });

  it('puts the stops that a new order omits last', async () => {
    const { planService, loadPlotIds } = await createServices();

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
    const { loadPlan } = await createServices(
      createPlanSeed({ plannedFor, plotIds: ['near'] }, plots),
    );

    expect((await loadPlan()).locatedStops).toMatchObject([{ isVisited }]);
  },
);
