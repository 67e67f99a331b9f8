import { parseLngLat } from '@/core/links/coordinates/coordinatePairs';
import {
  DOMAIN_SUFFIX,
  getParameter,
  getPathSegments,
  getSegmentAfter,
} from '@/core/links/urlComponents';

import type { MapPlace, MapService } from './mapService';

export const twoGis: MapService = {
  addressPattern: new RegExp(String.raw`^(\w+\.)?2gis\.${DOMAIN_SUFFIX}/`),
  schemes: ['dgis'],
  parseUrl: parseTwoGisUrl,
};

function parseTwoGisUrl(url: URL): MapPlace {
  const segments = getPathSegments(url);
  if (segments.includes('routeSearch')) {
    return { coordinates: parseLngLat(getSegmentAfter(segments, 'to')?.split('╎')[0]) };
  }
  if (segments.includes('directions')) {
    const stops = getSegmentAfter(segments, 'points')?.split('|').slice(1);
    return { coordinates: parseLngLat(stops?.at(-1)) };
  }

  // A pair that was typed into the search field can be in either order.
  const searchText = getSegmentAfter(segments, 'search');
  const pin = segments
    .filter((segment) => segment !== searchText)
    .map((segment) => parseLngLat(segment))
    .find(Boolean);
  return { coordinates: pin ?? parseLngLat(getParameter(url, 'm')) };
}
