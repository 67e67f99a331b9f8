import { OpenLocationCode } from 'open-location-code';

import type { Coordinates } from '@/core/geo/coordinates';
import { getDistanceM } from '@/core/geo/getDistanceM';

import type { CoordinateFormat } from './coordinateFormat';
import { createCoordinates } from './coordinatePairs';

/** A short code repeats every degree, so a distant reference could select the wrong repetition. */
const MAX_REFERENCE_DISTANCE_M = 40_000;

const DIGIT = '[2-9CFGHJMPQRVWX]';
/** Tells a code from a sum or a house number. */
const HAS_LETTER = String.raw`(?!\d+[+ ]\d+\b)`;
/** An unescaped `+` decodes to a space, which is accepted at the start of an address component. */
const QUERY_CODE_REGEX = new RegExp(
  String.raw`(?:^|, ?| (?=\w{4,8}\+))${HAS_LETTER}((?:${DIGIT}{2}){2,4})[+ ](${DIGIT}{2,4})(?=$|[ ,])`,
);

const openLocationCode = new OpenLocationCode();

export const FULL_PLUS_CODE_FORMAT: CoordinateFormat = {
  pattern: new RegExp(String.raw`\b(?=\w{8}\+)${HAS_LETTER}${DIGIT}{8}\+${DIGIT}{2,7}\b`, 'gi'),
  parseMatch: ([code]) => decodePlusCode(code, null),
};

/** Separates the Plus Code in a search query from the name and address around it. */
export function splitPlusCodeQuery(query: string): { code: string; label: string } | null {
  const match = QUERY_CODE_REGEX.exec(query);
  if (!match) return null;
  const label = query.replace(QUERY_CODE_REGEX, '').replace(/^[ ,]+/, '');
  return { code: `${match[1]}+${match[2]}`, label };
}

/** Returns the centre of the code's area. A short code needs a `reference` position near it. */
export function decodePlusCode(code: string, reference: Coordinates | null): Coordinates | null {
  if (openLocationCode.isFull(code)) {
    const { latitudeCenter, longitudeCenter } = openLocationCode.decode(code);
    return createCoordinates(latitudeCenter, longitudeCenter);
  }
  if (!reference || !openLocationCode.isShort(code)) return null;

  const fullCode = openLocationCode.recoverNearest(code, reference.lat, reference.lng);
  const position = decodePlusCode(fullCode, null);
  return position && getDistanceM(reference, position) <= MAX_REFERENCE_DISTANCE_M
    ? position
    : null;
}
