import { fitCamera, panCamera } from '@/core/geo/camera';
import { getGraticule } from '@/core/geo/getGraticule';

const SIZE = { width: 400, height: 600 };
const CAMERA = fitCamera({ lat: 19, lng: 99, latDelta: 0.025, lngDelta: 0.025 }, SIZE);

function listMajorMeridians(camera) {
  return getGraticule(camera, SIZE).meridians.filter(({ label }) => label !== null);
}

it('puts the major lines at round longitudes', () => {
  expect(listMajorMeridians(CAMERA)).toEqual([
    { offset: 40, label: '98.99°' },
    { offset: 200, label: '99.00°' },
    { offset: 360, label: '99.01°' },
  ]);
});

it('moves the lines with the world', () => {
  expect(listMajorMeridians(panCamera(CAMERA, { x: 25, y: 300 }))).toContainEqual({
    offset: 225,
    label: '99.00°',
  });
});
