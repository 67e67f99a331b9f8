import { type Coordinates, coordinatesSchema } from '@/core/geo/coordinates';
import { normaliseDigits } from '@/core/numbers/normaliseDigits';

const NUMBER = String.raw`[-+]?\d{1,3}(?:\.\d+)?`;
const NUMBER_REGEX = new RegExp(`^${NUMBER}$`);
/** A zoom level, an altitude, a marker style or a name may follow the pair after a delimiter. */
const LEADING_PAIR_REGEX = new RegExp(`^(${NUMBER}) ?[,~_] {0,2}(${NUMBER})(?:$|[,;/~_|]| ?\\()`);

/** Returns null for a position out of range, and for 0,0, which links use as a placeholder. */
export function createCoordinates(lat: number, lng: number): Coordinates | null {
  if (lat === 0 && lng === 0) return null;
  return coordinatesSchema.safeParse({ lat, lng }).data ?? null;
}

export function parseCoordinates(latText = '', lngText = ''): Coordinates | null {
  if (!NUMBER_REGEX.test(latText) || !NUMBER_REGEX.test(lngText)) return null;
  return createCoordinates(Number(latText), Number(lngText));
}

/** Parses a URL value that starts with `lat,lng`. */
export function parseLatLng(value = ''): Coordinates | null {
  const [latText, lngText] = splitLeadingPair(value);
  return parseCoordinates(latText, lngText);
}

/** Parses a URL value that starts with `lng,lat`. */
export function parseLngLat(value = ''): Coordinates | null {
  const [lngText, latText] = splitLeadingPair(value);
  return parseCoordinates(latText, lngText);
}

function splitLeadingPair(value: string): string[] {
  return LEADING_PAIR_REGEX.exec(normaliseDigits(value).trim())?.slice(1) ?? [];
}
