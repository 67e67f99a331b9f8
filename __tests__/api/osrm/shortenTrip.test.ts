import { HANG, loadRecording, startOsrmServer } from '@/__tests__/support/routing/startOsrmServer';

const trip = loadRecording('trip-25-stops');
const RECORDED_ORDER = [
  3, 11, 16, 14, 6, 7, 18, 12, 0, 13, 9, 23, 2, 15, 24, 20, 17, 19, 8, 21, 5, 1, 10, 4, 22,
];

const ORIGIN = { lat: 18, lng: 99 };
// The stub's heuristic goes north first. The shortest order starts with the last, southern stop.
const STOPS = [18.05, 18.1, 18.2, 18.3, 18.4, 18.5, 18.6, 18.7, 17.9].map((lat) => ({
  lat,
  lng: 99,
}));
const TOO_MANY_REQUESTS = { status: 429, body: '' };

function createConstantTable(durationS) {
  return {
    status: 200,
    body: { code: 'Ok', durations: Array(26).fill(Array(26).fill(durationS)) },
  };
}

afterEach(() => jest.useRealTimers());

it('sends only /trip for 8 stops', async () => {
  const { service, listEndpoints } = await startOsrmServer();

  await service.optimise(ORIGIN, STOPS.slice(1));

  expect(listEndpoints()).toEqual(['trip']);
});

it('replaces the /trip order of 9 stops with a shorter one', async () => {
  const { service } = await startOsrmServer();

  expect(await service.optimise(ORIGIN, STOPS)).toMatchObject({
    order: [8, 0, 1, 2, 3, 4, 5, 6, 7],
  });
});

it('shortens the reachable part of a long trip', async () => {
  const { service } = await startOsrmServer({}, { isOnIsland: ({ lng }) => lng === 100 });

  const route = await service.optimise(ORIGIN, [{ lat: 9.5, lng: 100 }, ...STOPS]);

  expect(route.order).toEqual([9, 1, 2, 3, 4, 5, 6, 7, 8, 0]);
});

it('sends no /route when the table has no shorter order', async () => {
  const { service, listEndpoints } = await startOsrmServer({
    trip,
    table: createConstantTable(60),
  });

  await service.optimise(trip.origin, trip.stops);

  expect(listEndpoints()).toEqual(['trip', 'table']);
});

it('does not read a null table cell as 0 s', async () => {
  const table = createConstantTable(60);
  table.body.durations[0] = [...Array(25).fill(60), null];
  const { service } = await startOsrmServer({ trip, table });

  expect(await service.optimise(trip.origin, trip.stops)).toMatchObject({ order: RECORDED_ORDER });
});

it('keeps the /trip result when /route takes longer', async () => {
  const routes = [{ geometry: '??', legs: Array(25).fill({ duration: 3600, distance: 1000 }) }];
  const route = { status: 200, body: { code: 'Ok', routes, waypoints: trip.body.waypoints } };
  const { service } = await startOsrmServer({ trip, route });

  expect(await service.optimise(trip.origin, trip.stops)).toMatchObject({ order: RECORDED_ORDER });
});

it.each(['table', 'route'])('keeps the /trip result when /%s is refused', async (endpoint) => {
  const { service } = await startOsrmServer({ trip, [endpoint]: TOO_MANY_REQUESTS });

  expect(await service.optimise(trip.origin, trip.stops)).toMatchObject({ order: RECORDED_ORDER });
});

it.each(['table', 'route'])('keeps the /trip result when /%s hangs', async (endpoint) => {
  jest.useFakeTimers({ advanceTimers: true });
  const { service, waitForHang } = await startOsrmServer({ trip, [endpoint]: HANG });

  const route = service.optimise(trip.origin, trip.stops);
  await waitForHang();
  jest.advanceTimersByTime(10_000);

  expect(await route).toMatchObject({ order: RECORDED_ORDER });
});

it('rejects when the caller aborts after /trip', async () => {
  const { service, waitForHang } = await startOsrmServer({ trip, table: HANG });
  const controller = new AbortController();

  const route = service.optimise(trip.origin, trip.stops, controller.signal);
  await waitForHang();
  controller.abort();

  await expect(route).rejects.toMatchObject({ name: 'CanceledError' });
});
