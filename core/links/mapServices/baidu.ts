import type { Coordinates } from '@/core/geo/coordinates';
import { parseLatLng } from '@/core/links/coordinates/coordinatePairs';
import { convertBaiduMercator, convertToWgs84, type Datum } from '@/core/links/coordinates/datums';
import {
  decodeComponent,
  getParameter,
  getPathSegments,
  getSegmentAfter,
} from '@/core/links/urlComponents';

import type { MapPlace, MapService } from './mapService';

const DATUMS_BY_COORD_TYPE = new Map<string, Datum>([
  ['', 'BD09'],
  ['bd09ll', 'BD09'],
  ['gcj02', 'GCJ02'],
  ['wgs84', 'WGS84'],
]);

export const baidu: MapService = {
  addressPattern: /^(\w+\.)?(map|maps|ditu)\.baidu\.com\//,
  schemes: ['baidumap', 'bdapp'],
  parseUrl: parseBaiduUrl,
};

function parseBaiduUrl(url: URL): MapPlace {
  const label = getParameter(url, 'title', 'name') || getSegmentAfter(getPathSegments(url), 'poi');
  // `lat,lng` or `name:<name>|latlng:<lat,lng>`
  const point = getParameter(url, 'destination', 'location', 'latlng');
  if (!point) return { coordinates: findViewport(url), label };

  const position = parseLatLng(/latlng:([^|]*)/.exec(point)?.[1] ?? point);
  const datum = DATUMS_BY_COORD_TYPE.get(getParameter(url, 'coord_type').toLowerCase());
  return {
    coordinates: datum ? convertToWgs84(position, datum) : null,
    label: /name:([^|]*)/.exec(point)?.[1] ?? label,
  };
}

function findViewport(url: URL): Coordinates | null {
  if (url.pathname.startsWith('/dir/')) return null;
  const match = /@(-?\d{5,8}(?:\.\d+)?),(-?\d{5,8}(?:\.\d+)?),/.exec(decodeComponent(url.pathname));
  return match && convertBaiduMercator(Number(match[1]), Number(match[2]));
}
