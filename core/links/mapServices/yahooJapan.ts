import { parseCoordinates } from '@/core/links/coordinates/coordinatePairs';
import { getParameter } from '@/core/links/urlComponents';

import type { MapPlace, MapService } from './mapService';

export const yahooJapan: MapService = {
  addressPattern: /^(map|maps|maps\.loco)\.yahoo\.co\.jp\//,
  parseUrl: parseYahooJapanUrl,
};

function parseYahooJapanUrl(url: URL): MapPlace {
  if (url.pathname.startsWith('/route')) {
    return {
      coordinates: parseCoordinates(getParameter(url, 'toLat'), getParameter(url, 'toLon')),
      label: getParameter(url, 'to'),
    };
  }

  const latText = getParameter(url, 'hlat', 'lat');
  const lngText = getParameter(url, 'hlon', 'lon');
  return { coordinates: parseCoordinates(latText, lngText), label: getParameter(url, 'q') };
}
