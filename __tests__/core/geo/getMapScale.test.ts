import { getMapScale } from '@/core/geo/getMapScale';

const EQUATOR_LENGTH_M = 40_030_229;

function createCamera(metresPerPixel) {
  return { x: 0.5, y: 0.5, worldSize: EQUATOR_LENGTH_M / metresPerPixel };
}

it('draws 500 m as 50 pixels at 10 m per pixel', () => {
  expect(getMapScale(createCamera(10), false)).toEqual({
    distanceM: 500,
    widthPx: expect.closeTo(50),
  });
});

it.each([
  ['200 feet', 1, 60.96],
  ['half a mile', 10, 804.67],
  ['5 miles', 100, 8046.72],
])('chooses %s in the imperial system at %d m per pixel', (_name, metresPerPixel, expectedM) => {
  expect(getMapScale(createCamera(metresPerPixel), true).distanceM).toBeCloseTo(expectedM);
});
