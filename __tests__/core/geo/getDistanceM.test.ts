import { getDistanceM } from '@/core/geo/getDistanceM';

it('measures one degree of latitude as 111,195 m', () => {
  expect(getDistanceM({ lat: 18, lng: 99 }, { lat: 19, lng: 99 })).toBeCloseTo(111_195, 0);
});

it('takes the short way across the antimeridian', () => {
  expect(getDistanceM({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111_195, 0);
});
