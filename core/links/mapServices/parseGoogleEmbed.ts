import { parseCoordinates } from '@/core/links/coordinates/coordinatePairs';
import { decodeComponent, getLastItem } from '@/core/links/urlComponents';

import type { MapPlace } from './mapService';
import { parseSearchQuery } from './parseSearchQuery';

const VIEWPORT_REGEX = /!1m3!1d[\d.]+!2d([-\d.]+)!3d([-\d.]+)/;
const POINT_REGEX = /![23]m2!1d([-\d.]+)!2d([-\d.]+)/;
const ROUTE_OR_STREET_VIEW_REGEX = /!4m\d+!(3e\d|4m\d)|!6m\d+!1m\d/;

/** Parses the `pb` parameter of an embedded map, which has the syntax of `data`. */
export function parseGoogleEmbed(data: string): MapPlace {
  if (ROUTE_OR_STREET_VIEW_REGEX.test(data)) {
    const [, latText, lngText] = POINT_REGEX.exec(getLastItem(data, '!4m')) ?? [];
    return { coordinates: parseCoordinates(latText, lngText) };
  }

  const [, lngText, latText] = VIEWPORT_REGEX.exec(data) ?? [];
  const viewport = parseCoordinates(latText, lngText);
  const { coordinates, label } = parseSearchQuery(findPlaceName(data), viewport);
  return { coordinates: coordinates ?? viewport, label };
}

/** Type `s` is text. Type `z` is UTF-8 in base64url, as in the name of a dropped pin. */
function findPlaceName(data: string): string {
  const [, type, value = ''] = /(?:!1m2!1s[^!]*|!1m1)!2([sz])([^!]+)/.exec(data) ?? [];
  return type === 'z' ? decodeBase64Url(value) : value;
}

function decodeBase64Url(value: string): string {
  try {
    const bytes = [...atob(value.replaceAll('-', '+').replaceAll('_', '/'))];
    const escapes = bytes.map((byte) => `%${byte.charCodeAt(0).toString(16).padStart(2, '0')}`);
    return decodeComponent(escapes.join(''));
  } catch {
    return '';
  }
}
