import { clampNumber } from '@/core/numbers/clampNumber';

import type { Coordinates } from './coordinates';

/** The Web Mercator square ends at this latitude. */
const MAX_LATITUDE = 85.051;

/** A position on a plane whose origin is the top left corner. */
export interface Point {
  x: number;
  y: number;
}

export function clampLatitude(lat: number): number {
  return clampNumber(lat, -MAX_LATITUDE, MAX_LATITUDE);
}

/** Returns the same meridian as a longitude from -180 to 180. */
export function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}

/** Projects to Web Mercator, where the world spans 0 to 1 on both axes. */
export function projectCoordinates({ lat, lng }: Coordinates): Point {
  const latRadians = (clampLatitude(lat) * Math.PI) / 180;
  return { x: 0.5 + lng / 360, y: 0.5 - Math.atanh(Math.sin(latRadians)) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: Point): Coordinates {
  const latRadians = Math.asin(Math.tanh((0.5 - y) * 2 * Math.PI));
  return { lat: clampLatitude((latRadians * 180) / Math.PI), lng: wrapLongitude((x - 0.5) * 360) };
}
