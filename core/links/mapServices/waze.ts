import { parseLatLng } from '@/core/links/coordinates/coordinatePairs';
import { decodeGeohash } from '@/core/links/coordinates/decodeGeohash';
import { getParameter } from '@/core/links/urlComponents';

import type { MapPlace, MapService } from './mapService';
import { parseSearchQuery } from './parseSearchQuery';

export const waze: MapService = {
  addressPattern: /^(\w+\.)?waze\.com\//,
  schemes: ['waze'],
  parseUrl: parseWazeUrl,
};

function parseWazeUrl(url: URL): MapPlace {
  const pair = getParameter(url, 'to', 'll', 'latlng').replace(/^ll\./, '');
  const geohash = /^\/ul\/h(\w+)/.exec(url.pathname)?.[1] ?? getParameter(url, 'h');
  const { coordinates, label } = parseSearchQuery(getParameter(url, 'q'));
  return { coordinates: parseLatLng(pair) ?? decodeGeohash(geohash) ?? coordinates, label };
}
