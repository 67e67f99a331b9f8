import { getPathSegments } from '@/core/links/urlComponents';

import type { MapPlace, MapService } from './mapService';
import { parseSearchQuery } from './parseSearchQuery';

export const plusCodesSite: MapService = {
  addressPattern: /^plus\.codes\//,
  parseUrl: parsePlusCodesUrl,
};

function parsePlusCodesUrl(url: URL): MapPlace {
  const [code = ''] = getPathSegments(url);
  return { coordinates: parseSearchQuery(code.toUpperCase()).coordinates };
}
