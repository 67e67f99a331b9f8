import { HANG, loadRecording, startOsrmServer } from '@/__tests__/support/routing/startOsrmServer';
import { startLoopbackServer } from '@/__tests__/support/startLoopbackServer';
import { createOsrmRoutingService } from '@/api/osrm/createOsrmRoutingService';

const { origin, stops } = loadRecording('trip-3-stops');

afterEach(() => jest.useRealTimers());

describe.each([
  ['optimise', 'trip'],
  ['getRoute', 'route'],
])('%s', (method, endpoint) => {
  it.each([
    ['a 429', { status: 429, body: { message: 'Too Many Requests' } }, 'HTTP 429'],
    [
      'an HTML body',
      { status: 200, body: '<html>Wi-Fi login</html>' },
      'HTTP 200 with no OSRM code',
    ],
    ['InvalidValue', loadRecording('trip-invalid-coordinate'), 'HTTP 400 with InvalidValue'],
    ['InvalidQuery', loadRecording('trip-nan-coordinate'), 'HTTP 400 with InvalidQuery'],
    ['InvalidOptions', loadRecording('trip-single-coordinate'), 'HTTP 400 with InvalidOptions'],
    ['NoSegment', loadRecording('trip-far-from-road-radius-limit'), 'HTTP 400 with NoSegment'],
    ['TooBig', loadRecording('trip-too-many-coordinates'), 'HTTP 400 with TooBig'],
  ])('rejects %s without a second request', async (_name, response, expectedMessage) => {
    const { service, requests } = await startOsrmServer({ [endpoint]: response });

    await expect(service[method](origin, stops)).rejects.toThrow(expectedMessage);
    expect(requests).toHaveLength(1);
  });

  it('rejects after 10 s when the server hangs', async () => {
    jest.useFakeTimers({ advanceTimers: true });
    const { service, waitForHang } = await startOsrmServer({ [endpoint]: HANG });

    const route = service[method](origin, stops);
    await waitForHang();
    jest.advanceTimersByTime(10_000);

    await expect(route).rejects.toThrow('timed out after 10000 ms');
  });

  it('rejects when the connection drops', async () => {
    const { baseUrl } = await startLoopbackServer((request) => request.socket.destroy());
    const service = createOsrmRoutingService({ fetch, baseUrl, userAgent: 'test' });

    await expect(service[method](origin, stops)).rejects.toThrow('Network Error');
  });
});

it.each([
  ['no trip', (body) => body.trips.pop()],
  ['a missing leg', (body) => body.trips[0].legs.pop()],
  ['a missing waypoint', (body) => body.waypoints.pop()],
  ['a null duration', (body) => (body.trips[0].legs[0].duration = null)],
  ['a negative distance', (body) => (body.trips[0].legs[0].distance = -1)],
  ['a geometry that is not a polyline', (body) => (body.trips[0].geometry = '11.5, 50.0')],
  ['a repeated waypoint_index', (body) => (body.waypoints[1].waypoint_index = 1)],
  ['a waypoint_index out of range', (body) => (body.waypoints[1].waypoint_index = 4)],
  ['an origin that is not first', (body) => body.waypoints.reverse()],
])('rejects a /trip response with %s', async (_name, corruptBody) => {
  const trip = loadRecording('trip-3-stops');
  corruptBody(trip.body);
  const { service } = await startOsrmServer({ trip });

  await expect(service.optimise(origin, stops)).rejects.toMatchObject({ name: 'ZodError' });
});

it('rejects a /route response for a different number of stops', async () => {
  const { service } = await startOsrmServer({ route: loadRecording('route-3-stops') });

  await expect(service.getRoute(null, stops)).rejects.toMatchObject({ name: 'ZodError' });
});

it('rejects a /table response for a different number of stops', async () => {
  const { service } = await startOsrmServer({
    route: loadRecording('route-no-route'),
    table: loadRecording('table-null-cell'),
  });

  await expect(service.getRoute(null, stops)).rejects.toMatchObject({ name: 'ZodError' });
});
