import { parseCoordinates, parseLngLat } from '@/core/links/coordinates/coordinatePairs';
import { DOMAIN_SUFFIX, getLastItem, getParameter } from '@/core/links/urlComponents';

import type { MapPlace, MapService } from './mapService';
import { parseSearchQuery } from './parseSearchQuery';

const YANDEX_HOST = String.raw`([\w-]+\.){0,2}(yandex\.${DOMAIN_SUFFIX}|ya\.ru)/`;
const MAP_PAGE = String.raw`maps\.|[^/]+/(maps|navi|harita|map-widget)`;
/** Other Yandex products, such as its property listings, also put longitude first in `ll`. */
const PAGE_WITH_POINT = '.*[?&](ll|pt)=';

export const yandex: MapService = {
  addressPattern: new RegExp(`^(?=${YANDEX_HOST})(${MAP_PAGE}|${PAGE_WITH_POINT})`),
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
