import { parseLatLng } from '@/core/links/coordinates/coordinatePairs';
import { getParameter } from '@/core/links/urlComponents';

import type { MapPlace, MapService } from './mapService';
import { parseSearchQuery } from './parseSearchQuery';

export const apple: MapService = {
  addressPattern: /^(beta\.)?maps\.apple(\.com)?\//,
  schemes: ['maps'],
  parseUrl: parseAppleUrl,
};

function parseAppleUrl(url: URL): MapPlace {
  const destination = getParameter(url, 'destination', 'daddr');
  if (destination) return parseSearchQuery(destination);

  const searchResult = parseSearchQuery(getParameter(url, 'q', 'query', 'address'));
  return {
    coordinates:
      parseLatLng(getParameter(url, 'coordinate', 'll')) ??
      searchResult.coordinates ??
      parseLatLng(getParameter(url, 'center')),
    label: getParameter(url, 'name') || searchResult.label,
  };
}
