import { createFakeRoutingService } from '@/dev/fakes/createFakeRoutingService';

const ORIGIN = { lat: 18, lng: 99 };
const STOPS = [18.02, 18.01].map((lat) => ({ lat, lng: 99 }));

it('optimises by nearest neighbour, without times', async () => {
  expect(await createFakeRoutingService().optimise(ORIGIN, STOPS)).toMatchObject({
    order: [1, 0],
    legs: [{ durationS: null }, { durationS: null }],
  });
});

it('keeps the order in getRoute', async () => {
  expect(await createFakeRoutingService().getRoute(ORIGIN, STOPS)).toMatchObject({ order: [0, 1] });
});
