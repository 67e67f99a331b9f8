import {
  listLegKinds,
  loadRecording,
  startOsrmServer,
} from '@/__tests__/support/routing/startOsrmServer';

const ORIGIN = { lat: 9.1, lng: 99.3 };
const MAINLAND = [9.2, 9.3].map((lat) => ({ lat, lng: 99.3 }));
const ISLAND = [9.45, 9.55].map((lat) => ({ lat, lng: 100 }));
const AT_SEA = { lat: 10, lng: 101 };
const IN_FIELD = { lat: 9, lng: 99 };
const SNAP_DISTANCES_M_BY_LNG = { [AT_SEA.lng]: 90_000, [IN_FIELD.lng]: 2000 };

function startCoastServer() {
  return startOsrmServer(
    {},
    {
      isOnIsland: ({ lng }) => lng >= 100,
      getSnapDistanceM: ({ lng }) => SNAP_DISTANCES_M_BY_LNG[lng] ?? 0,
    },
  );
}

describe('the recorded island', () => {
  const table = loadRecording('table-null-cell');

  it('comes last in an optimised order', async () => {
    const { service } = await startOsrmServer({
      trip: loadRecording('trip-unreachable-island'),
      table,
    });

    expect(await service.optimise(table.origin, table.stops)).toMatchObject({
      order: [2, 0, 1],
      legs: [{ kind: 'road' }, { kind: 'road' }, { kind: 'unreachable', durationS: null }],
    });
  });

  it('keeps its index in a fixed order', async () => {
    const { service } = await startOsrmServer({ route: loadRecording('route-no-route'), table });

    expect(await service.getRoute(table.origin, table.stops)).toMatchObject({
      order: [0, 1, 2],
      legs: [{ kind: 'road' }, { kind: 'unreachable', durationS: null }, { kind: 'road' }],
    });
  });

  it('is left out of the repeated request', async () => {
    const { service, requests } = await startOsrmServer({
      route: loadRecording('route-no-route'),
      table,
    });

    await service.getRoute(table.origin, table.stops);

    expect(requests[2].url).toContain('/7.419700,43.731100;7.429000,43.741000;7.416000,43.736000?');
  });
});

describe.each(['optimise', 'getRoute'])('%s', (method) => {
  it.each([
    [
      'marks several unreachable stops',
      ORIGIN,
      [MAINLAND[0], ...ISLAND],
      ['road', 'unreachable', 'unreachable'],
    ],
    [
      'starts at the first stop when no road leaves the origin',
      ISLAND[0],
      MAINLAND,
      ['start', 'road'],
    ],
    ['starts at the only stop when the origin cannot reach it', ORIGIN, [ISLAND[0]], ['start']],
    [
      'starts at the first stop when the origin is 90 km from a road',
      AT_SEA,
      ISLAND,
      ['start', 'road'],
    ],
    ['keeps an origin that is 2 km from a road', IN_FIELD, MAINLAND, ['road', 'road']],
    [
      'does not let a discarded origin select the stops',
      AT_SEA,
      [...MAINLAND, ISLAND[0]],
      ['start', 'road', 'unreachable'],
    ],
    [
      'starts at the first of two disconnected stops',
      null,
      [ISLAND[0], MAINLAND[0]],
      ['start', 'unreachable'],
    ],
  ])('%s', async (_name, origin, stops, expectedKinds) => {
    const { service } = await startCoastServer();

    expect(listLegKinds(await service[method](origin, stops))).toEqual(expectedKinds);
  });
});

it('starts at the second stop when origin is null and the first stop is unreachable', async () => {
  const { service } = await startCoastServer();

  const route = await service.getRoute(null, [ISLAND[0], ...MAINLAND]);

  expect(listLegKinds(route)).toEqual(['unreachable', 'start', 'road']);
});

it('rejects after one repeat when /table finds no disconnected stop', async () => {
  const table = loadRecording('table-3-stops');
  const { service, listEndpoints } = await startOsrmServer(
    { table },
    { isOnIsland: ({ lat }) => lat > 50 },
  );

  await expect(service.getRoute(table.origin, table.stops)).rejects.toThrow('NoRoute');
  expect(listEndpoints()).toEqual(['route', 'table', 'route']);
});
