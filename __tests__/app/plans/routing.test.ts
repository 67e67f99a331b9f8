import { screen } from '@testing-library/react-native';

import { createFakeRoutingService } from '@/dev/fakes/createFakeRoutingService';
import { createOsrmStubFetch } from '@/dev/fakes/osrmStub/createOsrmStubFetch';

import type { TestDeviceOptions } from '../../support/createTestDevice';
import {
  createPlanDevice,
  launchOnPlan,
  listStopLabels,
  listStopNames,
  waitForRefresh,
} from '../../support/plans/planActions';
import {
  createPlanSeed,
  createRoutingService,
  NEAR_PLOT,
  USER_POSITION,
} from '../../support/plans/planFixtures';
import { getMapProps } from '../../support/TestMap';
import { advanceTime, pressButton, simulateEvent } from '../../support/userActions';

const TIMED_LEG = /\d+ min, [\d.]+ km$/;

async function launchWithServer(respond = createOsrmStubFetch(), options?: TestDeviceOptions) {
  const fetch = jest.fn(respond);
  const device = await createPlanDevice(options);
  await launchOnPlan({ ...device, routingService: createRoutingService(fetch) });
  return { device, fetch };
}

function launchWithStub(options?: TestDeviceOptions) {
  return launchWithServer(createOsrmStubFetch(), options);
}

async function refuseRequest() {
  return new Response('', { status: 429 });
}

describe('Order from here', () => {
  it('gives dashed estimates without times offline', async () => {
    await launchWithStub({ network: 'offline' });

    await pressButton('Order from here');

    expect(listStopLabels()).toEqual([
      'Stop 1, Near, 3.7 km, estimate',
      'Stop 2, Middle, 8.9 km, estimate',
      'Stop 3, Far, 11 km, estimate',
    ]);
    expect(getMapProps().polyline!.isDashed).toBe(true);
    expect(screen.getByText('Offline. Distances are straight lines.')).toBeVisible();
  });

  it('falls back to estimates after 10 s without a response', async () => {
    await launchWithServer(() => new Promise(() => {}));

    await pressButton('Order from here');
    await advanceTime(10_500);

    expect(listStopLabels()[0]).toBe('Stop 1, Near, 3.7 km, estimate');
  });

  it('starts at the first stop after 3 s without a fix', async () => {
    await launchWithStub({ location: 'slow' });

    await pressButton('Order from here');
    await advanceTime(3000);

    expect(listStopNames()).toEqual(['Far', 'Middle', 'Near']);
  });

  it('uses the last known position when the fix is slow', async () => {
    const { device } = await launchWithStub();
    device.setConditions({ location: 'slow' });

    await pressButton('Order from here');
    await advanceTime(3000);

    expect(listStopNames()).toEqual(['Near', 'Middle', 'Far']);
  });

  it('links to the system settings when location access is denied', async () => {
    await launchWithStub({ location: 'denied' });

    await pressButton('Order from here');

    expect(screen.getByRole('button', { name: 'Open settings' })).toBeVisible();
  });

  it('aborts a running refresh', async () => {
    const device = await createPlanDevice();
    const getRoute = jest
      .spyOn(device.routingService, 'getRoute')
      .mockReturnValue(new Promise(() => {}));
    await launchOnPlan(device);

    await pressButton('Order from here');

    expect(getRoute.mock.calls.map(([, , signal]) => signal!.aborted)).toEqual([true]);
  });
});

describe('the automatic refresh', () => {
  it('sends one request, and none when the plan is reopened at the same position', async () => {
    const { fetch } = await launchWithStub();

    await pressButton('Back');
    await pressButton(/^Plan A/);
    await advanceTime(60_000);

    expect(fetch).toHaveBeenCalledTimes(1);
  });

  it('does not repeat a refused request', async () => {
    const { fetch } = await launchWithServer(refuseRequest);

    await advanceTime(60_000);

    expect(fetch).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Could not update the driving times.')).toBeVisible();
  });

  it('does not repeat a request that gave no times', async () => {
    const routingService = createFakeRoutingService();
    const getRoute = jest.spyOn(routingService, 'getRoute');
    await launchOnPlan({ ...(await createPlanDevice()), routingService });

    await advanceTime(60_000);

    expect(getRoute).toHaveBeenCalledTimes(1);
  });

  it('can be retried after a failure', async () => {
    const { fetch } = await launchWithServer(refuseRequest);
    fetch.mockImplementation(createOsrmStubFetch());

    await pressButton('Retry');

    expect(listStopLabels()[0]).toMatch(TIMED_LEG);
  });

  it('reports a failure while the route from an earlier origin stays on screen', async () => {
    const { fetch } = await launchWithStub({ location: 'slow' });
    fetch.mockImplementation(refuseRequest);

    await advanceTime(60_000);

    expect(listStopLabels()[1]).toMatch(TIMED_LEG);
    expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
  });

  it('replaces an offline estimate when the connection returns', async () => {
    const { device } = await launchWithStub({ network: 'offline' });
    await pressButton('Order from here');

    await simulateEvent(() => device.setConditions({ network: 'online' }));
    await waitForRefresh();

    expect(listStopLabels()[0]).toMatch(TIMED_LEG);
  });

  it('waits for a tap when the plan is dated in the past', async () => {
    const { fetch } = await launchWithStub({ seed: createPlanSeed({ plannedFor: '2027-01-05' }) });
    expect(fetch).not.toHaveBeenCalled();

    await pressButton('Get times');

    expect(listStopLabels()[1]).toMatch(TIMED_LEG);
  });
});

it('estimates the first leg of a past plan that is ordered from here offline', async () => {
  await launchWithStub({ seed: createPlanSeed({ plannedFor: '2027-01-05' }), network: 'offline' });

  await pressButton('Order from here');

  expect(listStopLabels()[0]).toMatch(/km, estimate$/);
});

it('keeps the times of a stored route offline', async () => {
  const { device } = await launchWithStub();

  await simulateEvent(() => device.setConditions({ network: 'offline' }));

  expect(listStopLabels()[0]).toMatch(TIMED_LEG);
  expect(screen.getByText('Offline. Showing the saved route.')).toBeVisible();
});

it('names the distance to the road only above 200 m', async () => {
  const getSnapDistanceM = ({ lat }) => (lat === NEAR_PLOT.lat ? 1200 : 200);
  await launchWithServer(createOsrmStubFetch({ getSnapDistanceM }));

  expect(screen.getByText(/nearest road/)).toHaveTextContent('1.2 km from the nearest road');
});

it('marks an unreachable stop and routes the rest', async () => {
  await launchWithServer(createOsrmStubFetch({ isOnIsland: ({ lat }) => lat === NEAR_PLOT.lat }));

  expect(listStopLabels()).toEqual([
    expect.stringMatching(TIMED_LEG),
    'Stop 2, Near, No road to this stop',
    expect.stringMatching(TIMED_LEG),
  ]);
});

it('starts at the first stop when no road leaves the position', async () => {
  await launchWithServer(
    createOsrmStubFetch({ isOnIsland: ({ lat }) => lat === USER_POSITION.lat }),
  );

  expect(listStopLabels()[0]).toBe('Stop 1, Far, Start');
});
