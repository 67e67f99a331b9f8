import { parseLatLng } from '@/core/links/coordinates/coordinatePairs';
import { decodeComponent, getParameter } from '@/core/links/urlComponents';

import type { MapPlace } from './mapService';

const DECIMAL_PAIR_REGEX = /^-?\d{1,3}\.\d+, ?-?\d{1,3}\.\d+/;

/** Reads `q=lat,lng`, `ll=lat,lng`, `@lat,lng` and `/place/<name>/@…` on an unknown host. */
export function parseGenericUrl(url: URL): MapPlace {
  const decodedUrl = decodeComponent(url.pathname + url.search + url.hash);
  const pair = [getParameter(url, 'q'), getParameter(url, 'll'), ...decodedUrl.split('@').slice(1)]
    .map((value) => DECIMAL_PAIR_REGEX.exec(value)?.[0])
    .find(Boolean);
  return { coordinates: parseLatLng(pair), label: /\/place\/([^/]+)\/@/.exec(decodedUrl)?.[1] };
}
