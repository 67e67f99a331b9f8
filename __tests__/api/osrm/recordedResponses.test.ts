import { loadRecording, startOsrmServer } from '@/__tests__/support/routing/startOsrmServer';

async function optimiseRecording(name) {
  const trip = loadRecording(name);
  const server = await startOsrmServer({ trip });
  return { ...server, trip, route: await server.service.optimise(trip.origin, trip.stops) };
}

describe('optimise', () => {
  it('sends only the recorded /trip request', async () => {
    const { requests, trip } = await optimiseRecording('trip-3-stops');

    expect(requests.map(({ url }) => url)).toEqual([trip.requestPath]);
  });

  it('names the app in the User-Agent', async () => {
    const { requests } = await optimiseRecording('trip-1-stop');

    expect(requests[0].headers['user-agent']).toBe('LandPlotDiary/1.0');
  });

  it('inverts waypoint_index into the visiting order', async () => {
    const { route } = await optimiseRecording('trip-3-stops');

    expect(route.order).toEqual([1, 2, 0]);
  });

  it('lists the legs in visiting order', async () => {
    const { route } = await optimiseRecording('trip-3-stops');

    expect(route.legs).toMatchObject([
      { kind: 'road', durationS: 652.3, distanceM: 7140 },
      { kind: 'road', durationS: 638.2, distanceM: 5231.6 },
      { kind: 'road', durationS: 440.5, distanceM: 3016.1 },
    ]);
  });

  it('returns the encoded geometry', async () => {
    const { route } = await optimiseRecording('trip-origin-equals-only-stop');

    expect(route.geometry).toBe('eahpHgtdeA??');
  });

  it.each([
    ['trip-far-from-road', [4, 4321]],
    ['trip-small-island', [4, 2, 5083]],
  ])('reports the snap distances of %s in visiting order', async (name, expectedDistancesM) => {
    const { route } = await optimiseRecording(name);

    expect(route.legs.map((leg) => Math.round(leg.snapDistanceM))).toEqual(expectedDistancesM);
  });

  it.each([
    ['trip-duplicate-stops', 2],
    ['trip-origin-equals-first-stop', 0],
    ['trip-origin-equals-only-stop', 0],
  ])('keeps the zero-length leg of %s as a road', async (name, legIndex) => {
    const { route } = await optimiseRecording(name);

    expect(route.legs[legIndex]).toMatchObject({ kind: 'road', durationS: 0, distanceM: 0 });
  });

  it('starts at the first stop when origin is null', async () => {
    const trip = loadRecording('trip-3-stops');
    const { service } = await startOsrmServer({ trip });

    expect(await service.optimise(null, [trip.origin, ...trip.stops])).toMatchObject({
      order: [0, 2, 3, 1],
      legs: [
        { kind: 'start', durationS: null, distanceM: 0, snapDistanceM: 9.279618663 },
        { durationS: 652.3 },
        { durationS: 638.2 },
        { durationS: 440.5 },
      ],
    });
  });
});

describe('getRoute', () => {
  const route = loadRecording('route-3-stops');

  it('sends only the recorded /route request, which allows U-turns', async () => {
    const { service, requests } = await startOsrmServer({ route });

    await service.getRoute(route.origin, route.stops);

    expect(requests.map(({ url }) => url)).toEqual([route.requestPath]);
  });

  it('returns the legs of the given order', async () => {
    const { service } = await startOsrmServer({ route });

    expect(await service.getRoute(route.origin, route.stops)).toEqual({
      order: [0, 1, 2],
      legs: [
        { kind: 'road', durationS: 797, distanceM: 9238.1, snapDistanceM: 18.14161337 },
        { kind: 'road', durationS: 787.4, distanceM: 8433, snapDistanceM: 17.136303267 },
        { kind: 'road', durationS: 638.2, distanceM: 5231.6, snapDistanceM: 5.488390053 },
      ],
      geometry: route.body.routes[0].geometry,
    });
  });
});

describe.each(['optimise', 'getRoute'])('coordinates passed to %s', (method) => {
  const POSITION = { lat: 18.79, lng: 98.98 };

  it.each([
    ['no origin and no stops', null, [], []],
    ['only an origin', POSITION, [], []],
    ['only one stop', null, [POSITION], [{ kind: 'start' }]],
  ])('needs no request for %s', async (_name, origin, stops, expectedLegs) => {
    const { service, requests } = await startOsrmServer();

    expect(await service[method](origin, stops)).toMatchObject({
      legs: expectedLegs,
      geometry: null,
    });
    expect(requests).toHaveLength(0);
  });

  it('writes a tiny value without an exponent', async () => {
    const { service, requests } = await startOsrmServer();

    await service[method]({ lat: 1e-7, lng: 100 }, [POSITION]);

    expect(requests[0].url).toContain('/100.000000,0.000000;98.980000,18.790000?');
  });

  it.each([NaN, 100.5018])('rejects latitude %d without a request', async (lat) => {
    const { service, requests } = await startOsrmServer();

    await expect(service[method](POSITION, [{ lat, lng: 13.7563 }])).rejects.toThrow('lat');
    expect(requests).toHaveLength(0);
  });
});
