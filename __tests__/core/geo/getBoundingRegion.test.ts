import { getBoundingRegion } from '@/core/geo/getBoundingRegion';

it('centres the points and pads their span by half', () => {
  const region = getBoundingRegion([
    { lat: 18, lng: 98 },
    { lat: 20, lng: 99 },
  ]);

  expect(region).toEqual({ lat: 19, lng: 98.5, latDelta: 3, lngDelta: 1.5 });
});

it('gives equal points the minimum span', () => {
  const point = { lat: 18, lng: 98 };

  expect(getBoundingRegion([point, point])).toMatchObject({
    latDelta: expect.closeTo(0.005, 6),
    lngDelta: 0.005,
  });
});

it('crosses the antimeridian when that is shorter', () => {
  const region = getBoundingRegion([
    { lat: -17, lng: 179 },
    { lat: -17, lng: -177 },
  ]);

  expect(region).toMatchObject({ lng: -179, lngDelta: 6 });
});

it('does not pad beyond the poles', () => {
  const region = getBoundingRegion([
    { lat: -90, lng: 0 },
    { lat: 90, lng: 0 },
  ]);

  expect(region.latDelta).toBeCloseTo(170.1, 1);
});

it('returns a wide view for no points', () => {
  expect(getBoundingRegion([])).toEqual({ lat: 15, lng: 101, latDelta: 60, lngDelta: 60 });
});
