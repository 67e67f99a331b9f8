import { parseCoordinates, parseLngLat } from '@/core/links/coordinates/coordinatePairs';
import { getLastItem, getParameter } from '@/core/links/urlComponents';

import type { MapPlace, MapService } from './mapService';
import { parseSearchQuery } from './parseSearchQuery';

export const yandex: MapService = {
  // Other Yandex products, such as its property listings, also put longitude first in `ll`.
  addressPattern:
    /^(?=maps\.|[^/]+\/(maps|navi|harita|map-widget)|.*[?&](ll|pt)=)([\w-]+\.){0,2}(yandex\.(com?\.[a-z]{2}|com|[a-z]{2})|ya\.ru)\//,
  schemes: ['yandexmaps', 'yandexnavi'],
  parseUrl: parseYandexUrl,
};

/** Points are `lng,lat`, but `rtext` and `text` hold search text, which is `lat,lng`. */
function parseYandexUrl(url: URL): MapPlace {
  const route = getParameter(url, 'rtext');
  if (route) return parseSearchQuery(getLastItem(route, '~'));

  const searchResult = parseSearchQuery(getParameter(url, 'text'));
  return {
    coordinates:
      parseLngLat(getParameter(url, 'whatshere[point]', 'poi[point]', 'pt', 'panorama[point]')) ??
      parseCoordinates(getParameter(url, 'lat_to', 'lat'), getParameter(url, 'lon_to', 'lon')) ??
      searchResult.coordinates ??
      parseLngLat(getParameter(url, 'll')),
    label: searchResult.label,
  };
}
