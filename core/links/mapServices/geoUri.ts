import { parseLatLng } from '@/core/links/coordinates/coordinatePairs';
import { decodeComponent, getParameter } from '@/core/links/urlComponents';

import type { MapPlace, MapService } from './mapService';
import { parseSearchQuery } from './parseSearchQuery';

export const geoUri: MapService = { schemes: ['geo'], parseUrl: parseGeoUri };

/** RFC 5870, with Android's `q` parameter. */
function parseGeoUri(url: URL): MapPlace {
  const path = decodeComponent(url.pathname);
  const hasOtherDatum = /;crs=(?!wgs84)/i.test(path);
  if (hasOtherDatum) return { coordinates: null };

  const position = parseLatLng(path);
  const { coordinates, label } = parseSearchQuery(getParameter(url, 'q'), position);
  return { coordinates: coordinates ?? position, label };
}
