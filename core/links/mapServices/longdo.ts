import { parseCoordinates } from '@/core/links/coordinates/coordinatePairs';
import { getParameter } from '@/core/links/urlComponents';

import type { MapPlace, MapService } from './mapService';

export const longdo: MapService = {
  addressPattern: /^(\w+\.)?(map|mmmap\d*|traffic)\.longdo\.com\//,
  parseUrl: parseLongdoUrl,
};

function parseLongdoUrl(url: URL): MapPlace {
  return {
    coordinates: parseCoordinates(getParameter(url, 'lat'), getParameter(url, 'long', 'lon')),
  };
}
