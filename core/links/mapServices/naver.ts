import type { Coordinates } from '@/core/geo/coordinates';
import { parseCoordinates, parseLngLat } from '@/core/links/coordinates/coordinatePairs';
import { convertWebMercator } from '@/core/links/coordinates/datums';
import { getParameter, getPathSegments, getSegmentAfter } from '@/core/links/urlComponents';

import type { MapPlace, MapService } from './mapService';

// Both patterns match only Korea's longitudes, because `c` can also start with a zoom level.
const MERCATOR_POINT_REGEX = /^(1[34]\d{6}(?:\.\d+)?),(\d{7}(?:\.\d+)?)(?:,|$)/;
const DEGREE_POINT_REGEX = /^1[23]\d\./;

export const naver: MapService = {
  addressPattern: /^(\w+\.)?(map|place)\.naver\.com\//,
  schemes: ['nmap'],
  parseUrl: parseNaverUrl,
};

function parseNaverUrl(url: URL): MapPlace {
  const segments = getPathSegments(url);
  // `/directions/<origin>/<destination>` or `/entry/address/<point>`; a point is `x,y,name`.
  const point = segments.includes('directions')
    ? (segments[segments.indexOf('directions') + 2] ?? '')
    : getSegmentAfter(segments, 'address');
  if (point !== undefined) return { coordinates: parsePoint(point), label: point.split(',')[2] };

  const pin = parseCoordinates(
    getParameter(url, 'dlat', 'elat', 'lat'),
    getParameter(url, 'dlng', 'elng', 'lng'),
  );
  return {
    coordinates: pin ?? parsePoint(getParameter(url, 'c')),
    label:
      getParameter(url, 'dname', 'etext', 'title', 'name') || getSegmentAfter(segments, 'search'),
  };
}

function parsePoint(point: string): Coordinates | null {
  if (DEGREE_POINT_REGEX.test(point)) return parseLngLat(point);
  const match = MERCATOR_POINT_REGEX.exec(point);
  return match && convertWebMercator(Number(match[1]), Number(match[2]));
}
