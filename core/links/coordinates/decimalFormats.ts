import type { Coordinates } from '@/core/geo/coordinates';

import { type CoordinateFormat, NUMBER_END, NUMBER_START } from './coordinateFormat';
import { parseCoordinates } from './coordinatePairs';

const POSITION_CAPTION = '(?:พิกัด|gps|coordinates?|coords?|location|координаты|坐标|座標|좌표|📍)';
const LAT_CAPTION = String.raw`(?:\blat(?:itude)?|ละติจูด|широта|[纬緯]度|위도)[ .:="]{0,4}`;
const LNG_CAPTION = String.raw`(?:\b(?:lng|lon|long|longitude)|ลอง[จต]ิจูด|долгота|[经經経]度|경도)[ .:="]{0,4}`;
const CAPTION_SEPARATOR = '°?[ ,;/&"]{0,4}';
const SEPARATOR = '°?(?: ?[,;/、] ?| )';
const NO_UNIT = String.raw`(?! ?(?:[%฿$€₽]|(?:k?m|met(?:re|er)s?|ha|hectares?|acres?|rai|sqm?|baht|thb|usd|million)\b|ไร่(?!ละ)|ตร\.|ตาราง|เมตร|ก?ม\.|บาท|ล้าน|га(?![а-я])|млн|公[顷頃]|[亩坪㎡평]))`;
/** A single hemisphere letter leaves the signs ambiguous. */
const NO_HEMISPHERE_BEFORE = String.raw`(?<!(?:^|[ (])[SW] ?)`;
const NO_HEMISPHERE_AFTER = String.raw`(?!°? ?[SW](?:$|[ .,)]))`;
/** A pair in a split or unrecognised URL may be a viewport, an origin or `lng,lat`. */
const NO_URL_SYNTAX_BEFORE = String.raw`(?<!/@?|[?&][\w%[\]]{1,24}=)`;

const PATTERN_SOURCES = [
  // The whole text is a pair, at any precision.
  `^[(@[]? ?${createPairSource('\\.\\d+', '°? ?[,;] ?')}°? ?[)\\]]?$`,
  `^${createPairSource('\\.\\d{2,}', ' ')}$`,
  // Inside other text, a pair needs a caption, or more decimals than prices and lengths have.
  `${POSITION_CAPTION}[ :=(]{0,4}${createPairSource('\\.\\d{2,}', SEPARATOR)}${NO_UNIT}`,
  `${createPairSource('\\.\\d{4,}', SEPARATOR)}${NO_UNIT}`,
  // At this precision, a unit word after the pair is the start of a place name.
  createPairSource('\\.\\d{5,}', SEPARATOR),
  // Decimal commas.
  `${createPairSource(',\\d{4,}', SEPARATOR)}${NO_UNIT}`,
  // A caption for each number, in either order.
  LAT_CAPTION + createPairSource('[.,]\\d+', CAPTION_SEPARATOR + LNG_CAPTION),
  LNG_CAPTION + createPairSource('[.,]\\d+', CAPTION_SEPARATOR + LAT_CAPTION, ['lng', 'lat']),
];

export const DECIMAL_FORMATS: CoordinateFormat[] = PATTERN_SOURCES.map((source) => ({
  pattern: new RegExp(source, 'gi'),
  parseMatch: parseDecimalMatch,
}));

function createPairSource(
  fraction: string,
  separator: string,
  groupNames = ['lat', 'lng'],
): string {
  const pair = groupNames.map((name) => `(?<${name}>[-+]?\\d{1,3}${fraction})`).join(separator);
  const startAssertions = NUMBER_START + NO_URL_SYNTAX_BEFORE + NO_HEMISPHERE_BEFORE;
  return startAssertions + pair + NUMBER_END + NO_HEMISPHERE_AFTER;
}

function parseDecimalMatch({ groups }: RegExpExecArray): Coordinates | null {
  return parseCoordinates(groups?.lat?.replace(',', '.'), groups?.lng?.replace(',', '.'));
}
