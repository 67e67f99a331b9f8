import type { Coordinates } from '@/core/geo/coordinates';
import { parseCoordinates } from '@/core/links/coordinates/coordinatePairs';
import { findCoordinates } from '@/core/links/coordinates/findCoordinates';
import { decodePlusCode, splitPlusCodeQuery } from '@/core/links/coordinates/plusCodes';

import type { MapPlace } from './mapService';

/** `lat,lng`, `loc:lat,lng`, `name@lat,lng` or `lat,lng(name)`. */
const PAIR_QUERY_REGEX =
  /^(?:loc: ?|([^@]*)@)?([-+]?\d{1,3}(?:\.\d+)?)[ ,]{1,3}([-+]?\d{1,3}(?:\.\d+)?) ?(?:\((.*)\))?$/;

/** Parses the text of a search or destination field. `reference` recovers a short Plus Code. */
export function parseSearchQuery(query: string, reference: Coordinates | null = null): MapPlace {
  if (query.startsWith('place_id:')) return { coordinates: null };

  const [, leadingLabel, latText = '', lngText = '', trailingLabel] =
    PAIR_QUERY_REGEX.exec(query) ?? [];
  // Two integers are more likely a house number or a price than a position.
  if (latText.includes('.') || lngText.includes('.')) {
    return {
      coordinates: parseCoordinates(latText, lngText),
      label: trailingLabel ?? leadingLabel,
    };
  }

  const plusCode = splitPlusCodeQuery(query);
  if (plusCode) {
    const coordinates = decodePlusCode(plusCode.code, reference);
    return { coordinates, label: coordinates ? plusCode.label : query };
  }

  return { coordinates: findCoordinates(query)[0] ?? null, label: query };
}
