import { parseCoordinates, parseLatLng } from '@/core/links/coordinates/coordinatePairs';
import { getParameter } from '@/core/links/urlComponents';

import type { MapPlace, MapService } from './mapService';
import { parseSearchQuery } from './parseSearchQuery';

export const openStreetMap: MapService = {
  addressPattern: /^(openstreetmap|osm)\.org\//,
  parseUrl: parseOpenStreetMapUrl,
};

function parseOpenStreetMapUrl(url: URL): MapPlace {
  if (url.pathname.startsWith('/directions')) {
    const [, ...stops] = getParameter(url, 'route').split(';');
    return parseSearchQuery(stops.at(-1) ?? getParameter(url, 'to'));
  }

  const searchResult = parseSearchQuery(getParameter(url, 'query'));
  const [, viewportLat, viewportLng] = /map=[\d.]+\/([-\d.]+)\/([-\d.]+)/.exec(url.hash) ?? [];
  return {
    coordinates:
      parseCoordinates(getParameter(url, 'mlat'), getParameter(url, 'mlon')) ??
      parseLatLng(getParameter(url, 'marker')) ??
      searchResult.coordinates ??
      parseCoordinates(getParameter(url, 'lat'), getParameter(url, 'lon')) ??
      parseCoordinates(viewportLat, viewportLng),
    label: searchResult.label,
  };
}
