import type { Coordinates } from '@/core/geo/coordinates';
import { normaliseDigits } from '@/core/numbers/normaliseDigits';

import { ANGLE_FORMATS, normaliseAngleNotation } from './angleFormats';
import { DECIMAL_FORMATS } from './decimalFormats';
import { FULL_PLUS_CODE_FORMAT } from './plusCodes';

const FORMATS = [...ANGLE_FORMATS, ...DECIMAL_FORMATS, FULL_PLUS_CODE_FORMAT];

/** Returns the positions in plain text, in order. One that fits several formats is repeated. */
export function findCoordinates(text: string): Coordinates[] {
  const normalisedText = normaliseAngleNotation(normaliseDigits(text))
    .replace(/[−–‐‑]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();

  return FORMATS.flatMap(({ pattern, parseMatch }) =>
    [...normalisedText.matchAll(pattern)].map((match) => ({
      index: match.index,
      coordinates: parseMatch(match),
    })),
  )
    .sort((first, second) => first.index - second.index)
    .flatMap(({ coordinates }) => coordinates ?? []);
}
