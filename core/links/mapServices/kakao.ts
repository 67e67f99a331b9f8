import { parseCoordinates, parseLatLng } from '@/core/links/coordinates/coordinatePairs';
import { getParameter, getPathSegments, getSegmentAfter } from '@/core/links/urlComponents';

import type { MapPlace, MapService } from './mapService';

export const kakao: MapService = {
  addressPattern: /^(\w+\.)?map\.(kakao\.com|daum\.net)\//,
  schemes: ['kakaomap', 'daummaps'],
  parseUrl: parseKakaoUrl,
};

/** `urlX` and `urlY` are in Kakao's own projection, which is not converted. */
function parseKakaoUrl(url: URL): MapPlace {
  const segments = getPathSegments(url).filter(Boolean);
  if (segments[0] !== 'link') {
    return {
      coordinates: parseLatLng(getParameter(url, 'ep', 'p')),
      label: getParameter(url, 'name', 'q'),
    };
  }

  // A point is `name,lat,lng`. The name is optional and may contain commas.
  const point = segments.includes('from') ? getSegmentAfter(segments, 'to') : segments.at(-1);
  const fields = point?.split(',').map((field) => field.trim()) ?? [];
  return {
    coordinates: parseCoordinates(fields.at(-2), fields.at(-1)),
    label: fields.slice(0, -2).join(', '),
  };
}
