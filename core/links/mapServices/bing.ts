import { parseCoordinates, parseLatLng } from '@/core/links/coordinates/coordinatePairs';
import { getParameter } from '@/core/links/urlComponents';

import type { MapPlace, MapService } from './mapService';
import { parseSearchQuery } from './parseSearchQuery';

export const bing: MapService = {
  addressPattern: /^((\w+\.)?bing\.com\/maps|maps\.bing\.com\/)/,
  schemes: ['bingmaps'],
  parseUrl: parseBingUrl,
};

function parseBingUrl(url: URL): MapPlace {
  const route = getParameter(url, 'rtp');
  if (route) return parsePoint(route.split('~').slice(1).at(-1));

  const markers = getParameter(url, 'sp', 'ppois', 'collection');
  if (markers) return parsePoint(markers.split('~')[0]);

  const { coordinates, label } = parseSearchQuery(getParameter(url, 'q', 'where1'));
  return { coordinates: coordinates ?? parseLatLng(getParameter(url, 'cp')), label };
}

/** Parses `point.<lat>_<lng>_<name>`. */
function parsePoint(point = ''): MapPlace {
  const [latText, lngText, label] = point.replace(/^(point|pos)\./i, '').split('_');
  const coordinates = parseCoordinates(latText, lngText);
  return coordinates ? { coordinates, label } : { coordinates };
}
