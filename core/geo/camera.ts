import type { MapRegion } from '@/core/dependencies/map';
import { clampNumber } from '@/core/numbers/clampNumber';

import type { Coordinates } from './coordinates';
import { getDistanceM } from './getDistanceM';
import { type Point, projectCoordinates, unprojectPoint } from './mercator';

/** The width of the world in pixels at zoom level 0. Each level doubles it. */
export const TILE_SIZE = 256;
const MAX_WORLD_SIZE = TILE_SIZE * 2 ** 20;

export interface Size {
  width: number;
  height: number;
}

/** The centre of the view in Web Mercator, and the width of the world in pixels. */
export interface Camera extends Point {
  worldSize: number;
}

function clampWorldSize(worldSize: number): number {
  return clampNumber(worldSize, TILE_SIZE, MAX_WORLD_SIZE);
}

/** Returns the shorter offset, which can cross the antimeridian. */
function getOffsetX(origin: Point, destination: Point): number {
  const offsetX = destination.x - origin.x;
  return offsetX - Math.round(offsetX);
}

/** Returns the closest camera that shows all of `region` in a view of `size`. */
export function fitCamera({ lat, lng, latDelta, lngDelta }: MapRegion, size: Size): Camera {
  const top = projectCoordinates({ lat: lat + latDelta / 2, lng });
  const bottom = projectCoordinates({ lat: lat - latDelta / 2, lng });
  const worldSize = Math.min((size.width * 360) / lngDelta, size.height / (bottom.y - top.y));
  return { x: top.x, y: (top.y + bottom.y) / 2, worldSize: clampWorldSize(worldSize) };
}

export function getVisibleRegion(camera: Camera, size: Size): MapRegion {
  const top = getCoordinatesAt({ x: size.width / 2, y: 0 }, camera, size);
  const bottom = getCoordinatesAt({ x: size.width / 2, y: size.height }, camera, size);
  return {
    lat: (top.lat + bottom.lat) / 2,
    lng: top.lng,
    latDelta: top.lat - bottom.lat,
    lngDelta: (size.width * 360) / camera.worldSize,
  };
}

/** Returns the pixel of the view that shows `coordinates`. */
export function getViewPoint(coordinates: Coordinates, camera: Camera, size: Size): Point {
  const worldPoint = projectCoordinates(coordinates);
  return {
    x: size.width / 2 + getOffsetX(camera, worldPoint) * camera.worldSize,
    y: size.height / 2 + (worldPoint.y - camera.y) * camera.worldSize,
  };
}

export function getCoordinatesAt(viewPoint: Point, camera: Camera, size: Size): Coordinates {
  return unprojectPoint({
    x: camera.x + (viewPoint.x - size.width / 2) / camera.worldSize,
    y: camera.y + (viewPoint.y - size.height / 2) / camera.worldSize,
  });
}

/** Returns the scale at the centre of the view. */
export function getMetresPerPixel(camera: Camera): number {
  const adjacentPixel = { x: camera.x + 1 / camera.worldSize, y: camera.y };
  return getDistanceM(unprojectPoint(camera), unprojectPoint(adjacentPixel));
}

/** Moves the content of the view by `offset` pixels. */
export function panCamera({ x, y, worldSize }: Camera, offset: Point): Camera {
  return {
    x: x - offset.x / worldSize,
    y: clampNumber(y - offset.y / worldSize, 0, 1),
    worldSize,
  };
}

/** Multiplies the scale by `factor`. The content at the pixel `focus` does not move. */
export function zoomCamera(camera: Camera, size: Size, factor: number, focus: Point): Camera {
  const worldSize = clampWorldSize(camera.worldSize * factor);
  const growth = worldSize / camera.worldSize - 1;
  return panCamera(
    { ...camera, worldSize },
    { x: (size.width / 2 - focus.x) * growth, y: (size.height / 2 - focus.y) * growth },
  );
}

/** `progress` is 0 to 1. Interpolating the inverse of the scale keeps the focus of a zoom fixed. */
export function interpolateCamera(start: Camera, end: Camera, progress: number): Camera {
  return {
    x: start.x + getOffsetX(start, end) * progress,
    y: start.y + (end.y - start.y) * progress,
    worldSize: 1 / ((1 - progress) / start.worldSize + progress / end.worldSize),
  };
}
