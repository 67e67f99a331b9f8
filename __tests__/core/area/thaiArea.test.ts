import { assert, double, property } from 'fast-check';

import { convertToThaiArea } from '@/core/area/thaiArea';

const anyAreaSqM = double({ min: 0, max: 1e9, noNaN: true });

it('converts 3,800 m² to 2 rai 1 ngan 50 wah', () => {
  expect(convertToThaiArea(3800)).toEqual({ rai: 2, ngan: 1, wah: 50 });
});

it('rounds before it carries, so 399.999 wah is 1 rai', () => {
  expect(convertToThaiArea(399.999 * 4)).toEqual({ rai: 1, ngan: 0, wah: 0 });
});

it('never returns 4 ngan or 100 wah', () => {
  assert(
    property(anyAreaSqM, (areaSqM) => {
      const { ngan, wah } = convertToThaiArea(areaSqM);
      expect(ngan).toBeLessThan(4);
      expect(wah).toBeLessThan(100);
    }),
    { seed: 1 },
  );
});

it('keeps the area to a hundredth of a square wah', () => {
  assert(
    property(anyAreaSqM, (areaSqM) => {
      const { rai, ngan, wah } = convertToThaiArea(areaSqM);
      expect(Math.abs(rai * 400 + ngan * 100 + wah - areaSqM / 4)).toBeLessThan(0.01);
    }),
    { seed: 2 },
  );
});
