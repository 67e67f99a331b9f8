import type { MapRegion } from '@/core/dependencies/map';
import { clampNumber } from '@/core/numbers/clampNumber';

import type { Coordinates } from './coordinates';
import { clampLatitude, wrapLongitude } from './mercator';

/** About 550 m. */
const MIN_SPAN_DEGREES = 0.005;
/** The Google map wraps a span of 360 degrees or more into a narrow one. */
const MAX_SPAN_DEGREES = 340;
/** Leaves a sixth of the view on each side for the markers at the edge. */
const PADDING_FACTOR = 1.5;
const WIDE_REGION: MapRegion = { lat: 15, lng: 101, latDelta: 60, lngDelta: 60 };

interface Extent {
  centre: number;
  span: number;
}

function getExtent(values: number[]): Extent {
  const min = values.reduce((result, value) => Math.min(result, value));
  const max = values.reduce((result, value) => Math.max(result, value));
  return { centre: (min + max) / 2, span: max - min };
}

function getLongitudeExtent(longitudes: number[]): Extent {
  const extent = getExtent(longitudes);
  if (extent.span <= 180) return extent;
  const antimeridianExtent = getExtent(longitudes.map((lng) => (lng < 0 ? lng + 360 : lng)));
  return antimeridianExtent.span < extent.span ? antimeridianExtent : extent;
}

function padSpan({ span }: Extent): number {
  return clampNumber(span * PADDING_FACTOR, MIN_SPAN_DEGREES, MAX_SPAN_DEGREES);
}

/** Returns a padded region around `points`, or a wide view of Asia when there are none. */
export function getBoundingRegion(points: Coordinates[]): MapRegion {
  if (points.length === 0) return WIDE_REGION;
  const latExtent = getExtent(points.map(({ lat }) => clampLatitude(lat)));
  const lngExtent = getLongitudeExtent(points.map(({ lng }) => lng));
  const north = clampLatitude(latExtent.centre + padSpan(latExtent) / 2);
  const south = clampLatitude(latExtent.centre - padSpan(latExtent) / 2);
  return {
    lat: (north + south) / 2,
    lng: wrapLongitude(lngExtent.centre),
    latDelta: north - south,
    lngDelta: padSpan(lngExtent),
  };
}
