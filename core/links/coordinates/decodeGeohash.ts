import type { Coordinates } from '@/core/geo/coordinates';

import { createCoordinates } from './coordinatePairs';

const ALPHABET = '0123456789bcdefghjkmnpqrstuvwxyz';
/** A cell of fewer than 8 characters is over 150 m wide. */
const GEOHASH_REGEX = new RegExp(`^[${ALPHABET}]{8,12}$`);

/** Returns the centre of the cell. */
export function decodeGeohash(geohash: string): Coordinates | null {
  if (!GEOHASH_REGEX.test(geohash)) return null;

  const bits = [...geohash].flatMap((character) => [
    ...ALPHABET.indexOf(character).toString(2).padStart(5, '0'),
  ]);
  const lngBits = bits.filter((_, index) => index % 2 === 0);
  const latBits = bits.filter((_, index) => index % 2 === 1);
  return createCoordinates(decodeAxis(latBits, 180), decodeAxis(lngBits, 360));
}

function decodeAxis(bits: string[], rangeDegrees: number): number {
  const cellIndex = parseInt(bits.join(''), 2);
  return ((cellIndex + 0.5) / 2 ** bits.length - 0.5) * rangeDegrees;
}
