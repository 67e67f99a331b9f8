import gcoord, { type CRSTypes } from 'gcoord';

import type { Coordinates } from '@/core/geo/coordinates';

import { createCoordinates } from './coordinatePairs';
import { isInMainlandChina } from './isInMainlandChina';

export type Datum = 'WGS84' | 'GCJ02' | 'BD09';

/**
 * The Chinese datums are offset only in mainland China. gcoord tests a bounding box instead, which
 * also covers Thailand and Korea.
 */
export function convertToWgs84(position: Coordinates | null, datum: Datum): Coordinates | null {
  if (!position || !isInMainlandChina(position)) return position;
  return transformPoint([position.lng, position.lat], gcoord[datum], gcoord.WGS84);
}

export function convertBaiduMercator(x: number, y: number): Coordinates | null {
  return convertToWgs84(transformPoint([x, y], gcoord.BD09MC, gcoord.BD09), 'BD09');
}

export function convertWebMercator(x: number, y: number): Coordinates | null {
  return transformPoint([x, y], gcoord.EPSG3857, gcoord.WGS84);
}

function transformPoint(
  point: [number, number],
  source: CRSTypes,
  target: CRSTypes,
): Coordinates | null {
  const [lng, lat] = gcoord.transform(point, source, target);
  return createCoordinates(lat, lng);
}
