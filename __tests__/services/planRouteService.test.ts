import { listPlotIds } from '@/core/plans/planDetail';
import { createOsrmStubFetch } from '@/dev/fakes/osrmStub/createOsrmStubFetch';
import { createServices } from '@/services/createServices';

import { createTestDevice } from '../support/createTestDevice';
import { createPlanSeed, createRoutingService, USER_POSITION } from '../support/plans/planFixtures';

async function createContext(seed = createPlanSeed()) {
  const fetch = jest.fn(createOsrmStubFetch());
  const device = await createTestDevice({ seed });
  const services = await createServices({ ...device, routingService: createRoutingService(fetch) });
  const loadPlan = async () => (await services.planService.getPlanDetail('plan-1'))!;
  return { ...services, device, fetch, loadPlan, plan: await loadPlan() };
}

type Context = Awaited<ReturnType<typeof createContext>>;

const STOP_CHANGES: [string, (context: Context) => Promise<void>][] = [
  ['a drag', ({ planService }) => planService.setStopOrder('plan-1', ['middle', 'far', 'near'])],
  ['a removed stop', ({ planService }) => planService.removeStop('plan-1', 'middle')],
  ['a moved pin', ({ plotService }) => plotService.setPin('near', { lat: 18.93, lng: 98.95 })],
  ['a deleted plot', ({ plotService }) => plotService.deletePlot('far')],
];

describe('orderStops', () => {
  it('stores the quickest order, with a stop without a location last', async () => {
    const seed = createPlanSeed({ plotIds: ['unlocated', 'far', 'near', 'middle'] });
    const { planRouteService, plan, loadPlan } = await createContext(seed);

    await planRouteService.orderStops(plan, USER_POSITION);

    expect(listPlotIds(await loadPlan())).toEqual(['near', 'middle', 'far', 'unlocated']);
  });

  it('keeps the first stop first without an origin', async () => {
    const { planRouteService, plan, loadPlan } = await createContext();

    await planRouteService.orderStops(plan, null);

    expect(listPlotIds(await loadPlan())).toEqual(['far', 'middle', 'near']);
  });

  it('orders by nearest neighbour offline, without a request', async () => {
    const { planRouteService, device, fetch, plan, loadPlan } = await createContext();
    device.setConditions({ network: 'offline' });

    await planRouteService.orderStops(plan, USER_POSITION);

    expect(listPlotIds(await loadPlan())).toEqual(['near', 'middle', 'far']);
    expect(fetch).not.toHaveBeenCalled();
  });

  it.each([
    ['a refusal', new Response('', { status: 429 })],
    ['a malformed response', new Response('<html></html>')],
  ])('orders by nearest neighbour and stores no times after %s', async (_failure, response) => {
    const { planRouteService, fetch, plan } = await createContext();
    fetch.mockResolvedValue(response);

    const orderedPlan = (await planRouteService.orderStops(plan, USER_POSITION))!;

    expect(listPlotIds(orderedPlan)).toEqual(['near', 'middle', 'far']);
    expect(orderedPlan.roadRoute).toBeNull();
  });

  it('applies its order although a refresh finished after it started', async () => {
    const { planRouteService, plan, loadPlan } = await createContext();

    await planRouteService.refreshRoute(plan, null);
    await planRouteService.orderStops(plan, USER_POSITION);

    expect(listPlotIds(await loadPlan())).toEqual(['near', 'middle', 'far']);
  });

  it.each(STOP_CHANGES)('discards a response that is older than %s', async (_name, changeStops) => {
    const context = await createContext();
    await changeStops(context);
    const changedPlan = await context.loadPlan();

    expect(await context.planRouteService.orderStops(context.plan, USER_POSITION)).toBeNull();
    expect(await context.loadPlan()).toEqual(changedPlan);
  });
});

describe('refreshRoute', () => {
  async function refreshWithTwoLegs() {
    const { planRouteService, device, fetch, plan } = await createContext();
    const legs = [
      { duration: 600, distance: 5000 },
      { duration: 300, distance: 2000 },
    ];
    const waypoints = [{ distance: 5 }, { distance: 1200 }, { distance: 0 }];
    fetch.mockResolvedValue(
      Response.json({ code: 'Ok', routes: [{ geometry: '??', legs }], waypoints }),
    );

    await planRouteService.refreshRoute(plan, null);

    return device;
  }

  it('stores the totals', async () => {
    const device = await refreshWithTwoLegs();

    expect(device.listRows('plans')).toMatchObject([{ totalDurationS: 900, totalDistanceM: 7000 }]);
  });

  it('stores each leg on its stop, in the current order', async () => {
    const device = await refreshWithTwoLegs();

    expect(device.listRows('planStops')).toMatchObject([
      { plotId: 'far', order: 0, legKind: 'start' },
      { plotId: 'near', order: 1, legDurationS: 600, snapDistanceM: 1200 },
      { plotId: 'middle', order: 2, legDurationS: 300 },
    ]);
  });

  it('keeps the stored route of unchanged stops when the request fails', async () => {
    const { planRouteService, fetch, plan, loadPlan } = await createContext();
    const routedPlan = (await planRouteService.refreshRoute(plan, null))!;
    fetch.mockRejectedValue(new TypeError('Network request failed'));

    await planRouteService.refreshRoute(routedPlan, USER_POSITION);

    expect((await loadPlan()).roadRoute).toMatchObject({ origin: null });
  });

  it('stores nothing for an aborted request', async () => {
    const { planRouteService, plan, loadPlan } = await createContext();

    await planRouteService.refreshRoute(plan, USER_POSITION, AbortSignal.abort());

    expect((await loadPlan()).roadRoute).toBeNull();
  });

  it('does not undo an order that was stored after it started', async () => {
    const { planRouteService, plan, loadPlan } = await createContext();

    await planRouteService.orderStops(plan, USER_POSITION);
    await planRouteService.refreshRoute(plan, USER_POSITION);

    expect(listPlotIds(await loadPlan())).toEqual(['near', 'middle', 'far']);
  });
});

describe('a stored route', () => {
  async function createRoutedContext() {
    const context = await createContext();
    await context.planRouteService.refreshRoute(context.plan, USER_POSITION);
    return context;
  }

  it.each(STOP_CHANGES)(
    'is hidden in the plan and the list after %s',
    async (_name, changeStops) => {
      const context = await createRoutedContext();

      await changeStops(context);

      expect((await context.loadPlan()).roadRoute).toBeNull();
      expect(await context.planService.listPlans()).toMatchObject([{ roadRoute: null }]);
    },
  );

  it('is hidden after the last stop is removed and added again', async () => {
    const { planService, loadPlan } = await createRoutedContext();

    await planService.removeStop('plan-1', 'middle');
    await planService.addStops('plan-1', ['middle']);

    expect((await loadPlan()).roadRoute).toBeNull();
  });

  it('is erased with a deleted plot, whose coordinates it holds', async () => {
    const { plotService, device } = await createRoutedContext();

    await plotService.deletePlot('far');

    expect(device.listRows('plans')).toMatchObject([
      { routeKey: null, routeGeometry: null, originLat: null, totalDistanceM: null },
    ]);
    expect(device.listRows('planStops')).toMatchObject([
      { legDistanceM: null },
      { legDistanceM: null },
    ]);
  });

  it('is erased with a removed stop, whose plot can be deleted later', async () => {
    const { planService, device } = await createRoutedContext();

    await planService.removeStop('plan-1', 'far');

    expect(device.listRows('plans')).toMatchObject([{ routeKey: null, routeGeometry: null }]);
  });

  it('stays after another routed plan with the same stops is deleted', async () => {
    const { planService, planRouteService, loadPlan } = await createRoutedContext();
    const planId = await planService.addPlan({ name: 'Plan B', plannedFor: null }, ['far', 'near']);
    await planRouteService.refreshRoute((await planService.getPlanDetail(planId))!, null);

    await planService.deletePlan(planId);

    expect((await loadPlan()).roadRoute?.legs).toHaveLength(3);
  });

  it('stays after a stop without a location is removed', async () => {
    const { planService, loadPlan } = await createRoutedContext();
    await planService.addStops('plan-1', ['unlocated']);

    await planService.removeStop('plan-1', 'unlocated');

    expect((await loadPlan()).roadRoute?.legs).toHaveLength(3);
  });

  it('stays after a stop without a location is added', async () => {
    const { planService, loadPlan } = await createRoutedContext();

    await planService.addStops('plan-1', ['unlocated']);

    expect((await loadPlan()).roadRoute?.legs).toHaveLength(3);
  });

  it('is hidden after a stop gets its location', async () => {
    const { planService, plotService, loadPlan } = await createRoutedContext();
    await planService.addStops('plan-1', ['unlocated']);

    await plotService.setPin('unlocated', { lat: 19.2, lng: 99 });

    expect((await loadPlan()).roadRoute).toBeNull();
  });
});
