import {
  fitCamera,
  getCoordinatesAt,
  getViewPoint,
  getVisibleRegion,
  interpolateCamera,
  panCamera,
  zoomCamera,
} from '@/core/geo/camera';

const SIZE = { width: 400, height: 600 };
const REGION = { lat: 19, lng: 99, latDelta: 0.1, lngDelta: 0.1 };
const CAMERA = fitCamera(REGION, SIZE);
const POINT = { x: 100, y: 50 };
const COORDINATES = getCoordinatesAt(POINT, CAMERA, SIZE);

function matchPoint(x, y) {
  return { x: expect.closeTo(x), y: expect.closeTo(y) };
}

it('fits the longitude span to a tall view', () => {
  expect(getVisibleRegion(CAMERA, SIZE).lngDelta).toBeCloseTo(0.1, 6);
});

it('fits the latitude span to a wide view', () => {
  const size = { width: 400, height: 130 };

  expect(getVisibleRegion(fitCamera(REGION, size), size).latDelta).toBeCloseTo(0.1, 6);
});

it('draws north up and west to the left', () => {
  expect(COORDINATES).toEqual({ lat: expect.closeTo(19.059, 3), lng: expect.closeTo(98.975, 6) });
});

it('moves the content with a pan', () => {
  const camera = panCamera(CAMERA, { x: 30, y: -20 });

  expect(getViewPoint(COORDINATES, camera, SIZE)).toEqual(matchPoint(130, 30));
});

it.each([0.3, 1])('keeps the focus of a zoom fixed at progress %d', (progress) => {
  const camera = interpolateCamera(CAMERA, zoomCamera(CAMERA, SIZE, 4, POINT), progress);

  expect(getViewPoint(COORDINATES, camera, SIZE)).toEqual(matchPoint(100, 50));
});

it('stops zooming out at the whole world', () => {
  expect(zoomCamera(CAMERA, SIZE, 1e-9, POINT).worldSize).toBe(256);
});

it('shows both sides of the antimeridian', () => {
  const camera = fitCamera({ lat: 0, lng: 180, latDelta: 4, lngDelta: 4 }, SIZE);

  expect(getViewPoint({ lat: 0, lng: -179 }, camera, SIZE)).toEqual(matchPoint(300, 300));
});

it('returns valid coordinates for a pixel beyond the edges of the world', () => {
  const camera = { x: 1, y: 0, worldSize: 360 };

  expect(getCoordinatesAt({ x: 210, y: 0 }, camera, SIZE)).toEqual({
    lat: 85.051,
    lng: expect.closeTo(-170),
  });
});
