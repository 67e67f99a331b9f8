// Google's `data` value is a flattened protocol buffer of `!<field number><type><value>` items.

import type { Coordinates } from '@/core/geo/coordinates';
import { parseCoordinates } from '@/core/links/coordinates/coordinatePairs';
import { getS2CellCentre } from '@/core/links/coordinates/getS2CellCentre';
import { getLastItem } from '@/core/links/urlComponents';

export function hasPinField(data: string): boolean {
  return data.includes('!3d');
}

/** Earlier pairs belong to previously selected places. */
export function findPin(data: string): Coordinates | null {
  const remainder = getLastItem(data, '!3d');
  const hasLaterPlace = remainder.includes('!1s0x');
  if (hasLaterPlace) return null;

  // A longitude that ends the URL without a fraction has been truncated.
  const [, latText, lngText] = /^([-\d.]+)!4d(-?\d+(?:\.\d+|(?=!)))/.exec(remainder) ?? [];
  return parseCoordinates(latText, lngText);
}

/** Each waypoint starts with `!1m`, so a pair before another `!1m` is not the destination. */
export function findDestination(data: string): Coordinates | null {
  const [, lngText, latText] = /!1d([-\d.]{1,24})!2d([-\d.]+)/.exec(getLastItem(data, '!1m')) ?? [];
  return parseCoordinates(latText, lngText);
}

/**
 * The first half of a feature ID is an S2 cell. It is often kilometres from the place, so it is only
 * a reference for a short Plus Code.
 */
export function findFeatureCellCentre(text: string): Coordinates | null {
  const hexCellId = text.match(/0x[\da-f]{15,16}(?=:0x)/gi)?.at(-1);
  return hexCellId ? getS2CellCentre(hexCellId) : null;
}
