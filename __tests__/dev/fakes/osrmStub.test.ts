import { decode } from '@mapbox/polyline';

import { createOsrmRoutingService } from '@/api/osrm/createOsrmRoutingService';
import { createOsrmStubFetch } from '@/dev/fakes/osrmStub/createOsrmStubFetch';

// 14.5 km apart in a straight line.
const CHIANG_MAI = { lat: 18.7883, lng: 98.9853 };
const MAE_RIM = { lat: 18.9133, lng: 98.9447 };

function getRoute(origin, stops) {
  const options = { fetch: createOsrmStubFetch(), baseUrl: 'http://127.0.0.1', userAgent: 'test' };
  return createOsrmRoutingService({ ...options, requestIntervalMs: 0 }).getRoute(origin, stops);
}

it('draws a line from the origin to the last stop', async () => {
  const points = decode((await getRoute(CHIANG_MAI, [MAE_RIM])).geometry);

  expect([points[0], points.at(-1)]).toEqual([
    [18.7883, 98.9853],
    [18.9133, 98.9447],
  ]);
});

it('makes a road 10 to 50% longer than the straight line', async () => {
  const [leg] = (await getRoute(CHIANG_MAI, [MAE_RIM])).legs;

  expect(leg.distanceM).toBeGreaterThan(16_000);
  expect(leg.distanceM).toBeLessThan(21_800);
});

it('drives a rural leg at 40 to 70 km/h', async () => {
  const [leg] = (await getRoute(CHIANG_MAI, [MAE_RIM])).legs;
  const speedKmPerH = (leg.distanceM / leg.durationS) * 3.6;

  expect(speedKmPerH).toBeGreaterThan(40);
  expect(speedKmPerH).toBeLessThan(70);
});

it('gives equal coordinates a leg of 0 s and 0 m', async () => {
  expect(await getRoute(MAE_RIM, [MAE_RIM])).toMatchObject({
    legs: [{ durationS: 0, distanceM: 0 }],
  });
});

it('refuses an unknown endpoint', async () => {
  const response = await createOsrmStubFetch()('http://127.0.0.1/match/v1/driving/99,18', {});

  expect(response.status).toBe(400);
});
