import type { Coordinates } from '@/core/geo/coordinates';
import { UNIT_PATTERN } from '@/core/listings/areaUnitTerms';
import { CURRENCY_PATTERN } from '@/core/numbers/currencyMarkers';

import { type CoordinateFormat, NUMBER_END, NUMBER_START } from './coordinateFormat';
import { parseCoordinates } from './coordinatePairs';

const POSITION_CAPTION =
  '(?:พิกัด|gps|coordinates?|coords?|location|координаты|坐标|座標|좌표|📍)[ :=(]{0,4}';
const LAT_CAPTION = String.raw`(?:\blat(?:itude)?|ละติจูด|широта|[纬緯]度|위도)[ .:="]{0,4}`;
const LNG_CAPTION = String.raw`(?:\b(?:lng|lon|long|longitude)|ลอง[จต]ิจูด|долгота|[经經経]度|경도)[ .:="]{0,4}`;
const CAPTION_SEPARATOR = '°?[ ,;/&"]{0,4}';
const SEPARATOR = '°?(?: ?[,;/、] ?| )';
/** A single hemisphere leaves the signs ambiguous. */
const NO_HEMISPHERE_BEFORE = String.raw`(?<!(?:^|[ (])[SW] ?)`;
const NO_HEMISPHERE_AFTER = String.raw`(?!°? ?(?:[SW] |(?:[SW]|south|west)(?:$|[.,)])))`;
/** A pair in a split or unrecognised URL may be a viewport, an origin or `lng,lat`. */
const NO_URL_SYNTAX_BEFORE = String.raw`(?<!/@?|[?&][\w%[\]]{1,24}=)`;

const LENGTH_UNIT = String.raw`(?:k?m|met(?:re|er)s?|ft|feet)\b|เมตร|ก?ม\.|к?м(?![а-я])`;
const MILLION = 'million|ล้าน|млн';
/** "ไร่ละ" and the sign of "฿2.5M" start the next amount, so they are no unit of the pair. */
const LEADING_UNIT_REGEX = new RegExp(
  `^ ?(?:%|sqm?\\b|${UNIT_PATTERN}(?!ละ)|${LENGTH_UNIT}|${CURRENCY_PATTERN}(?!\\d)|${MILLION})`,
  'i',
);
const UNAMBIGUOUS_SOURCES = [
  // The whole text is a pair, at any precision.
  `^[(@[]? ?${createPairSource('\\.\\d+', '°? ?[,;] ?')}°? ?[)\\]]?$`,
  `^${createPairSource('\\.\\d{2,}', ' ')}$`,
  // At this precision, a unit word after the pair is the start of a place name.
  POSITION_CAPTION + createPairSource('\\.\\d{4,}', SEPARATOR),
  createPairSource('\\.\\d{5,}', SEPARATOR),
  createPairSource(',\\d{5,}', SEPARATOR),
  // A caption for each number, in either order.
  LAT_CAPTION + createPairSource('[.,]\\d+', CAPTION_SEPARATOR + LNG_CAPTION),
  LNG_CAPTION + createPairSource('[.,]\\d+', CAPTION_SEPARATOR + LAT_CAPTION, ['lng', 'lat']),
];

/** These pairs are two prices, areas or lengths if a unit follows. */
const AMBIGUOUS_SOURCES = [
  POSITION_CAPTION + createPairSource('\\.\\d{2,}', SEPARATOR),
  createPairSource('\\.\\d{4,}', SEPARATOR),
  createPairSource(',\\d{4,}', SEPARATOR),
];

export const DECIMAL_FORMATS: CoordinateFormat[] = [
  ...UNAMBIGUOUS_SOURCES.map((source) => ({
    pattern: new RegExp(source, 'gi'),
    parseMatch: parsePair,
  })),
  ...AMBIGUOUS_SOURCES.map((source) => ({
    pattern: new RegExp(source, 'gi'),
    parseMatch: parsePairWithoutUnit,
  })),
];

function createPairSource(
  fraction: string,
  separator: string,
  groupNames = ['lat', 'lng'],
): string {
  const pair = groupNames.map((name) => `(?<${name}>[-+]?\\d{1,3}${fraction})`).join(separator);
  const startAssertions = NUMBER_START + NO_URL_SYNTAX_BEFORE + NO_HEMISPHERE_BEFORE;
  return startAssertions + pair + NUMBER_END + NO_HEMISPHERE_AFTER;
}

function parsePair({ groups }: RegExpExecArray): Coordinates | null {
  return parseCoordinates(groups?.lat?.replace(',', '.'), groups?.lng?.replace(',', '.'));
}

function parsePairWithoutUnit(match: RegExpExecArray): Coordinates | null {
  const textAfter = match.input.slice(match.index + match[0].length);
  return LEADING_UNIT_REGEX.test(textAfter) ? null : parsePair(match);
}
