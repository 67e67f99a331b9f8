import { convert } from 'geo-coordinates-parser';

import type { Coordinates } from '@/core/geo/coordinates';

import { type CoordinateFormat, NUMBER_END, NUMBER_START } from './coordinateFormat';
import { createCoordinates } from './coordinatePairs';

interface Angle {
  magnitude: string;
  hemisphere: string;
}

const DECIMAL_PLACES = 7;

const NOTATION_REPLACEMENTS: [RegExp, string][] = [
  [/(\d) ?(?:[º˚度도]|องศา)/g, '$1°'],
  [/(\d) ?(?:[″”“秒초]|['′’]{2}|[ฟพ]ิลิปดา)/g, '$1"'],
  [/(\d) ?(?:[′’‘´分분]|ลิปดา)/g, "$1'"],
  [/Ｎ|北[緯纬]|북위|с\. ?ш\.?|(?<=[°'"] ?)(?:north|เหนือ|น(?![ก-๛])\.?)/gi, ' N '],
  [/Ｓ|南[緯纬]|남위|ю\. ?ш\.?|(?<=[°'"] ?)(?:south|ใต้)/gi, ' S '],
  [/Ｅ|東[経經]|东经|동경|в\. ?д\.?|(?<=[°'"] ?)(?:east|ตะวันออก)/gi, ' E '],
  [/Ｗ|西[経經经]|서경|з\. ?д\.?|(?<=[°'"] ?)(?:west|ตะวันตก)/gi, ' W '],
];

const BELOW_60 = String.raw`[0-5]?\d`;
const FRACTION = String.raw`[.,]\d{1,15}`;
const SECONDS = `${BELOW_60}(?:${FRACTION})?(?: ?")?`;
const SEXAGESIMAL = String.raw`\d{1,3} ?° ?${BELOW_60}(?:${FRACTION}(?: ?')?| ?'(?: ?${SECONDS})?)`;
const SPACED_SEXAGESIMAL = String.raw`\d{1,3} ${BELOW_60}(?: ${BELOW_60})?\.\d{1,15}`;
/** Without a degree sign, `N 42.5 E 133.4` may be the lengths of a plot's sides. */
const DECIMAL = String.raw`\d{1,3}(?:${FRACTION} ?°|\.\d{3,15}|,\d{4,15})`;
const DECIMAL_REGEX = new RegExp(`^${DECIMAL}$`);
const MAGNITUDE = `(${SEXAGESIMAL}|${DECIMAL})${NUMBER_END}`;
/** Only a preceding hemisphere letter shows which number starts `18 41.458`. */
const PREFIXED_MAGNITUDE = `(${SEXAGESIMAL}|${SPACED_SEXAGESIMAL}|${DECIMAL})${NUMBER_END}`;
const SEPARATOR = '[ ,;/、]{0,3}';

/** Degrees, minutes and seconds, and decimal degrees with hemisphere letters. */
export const ANGLE_FORMATS: CoordinateFormat[] = [
  {
    // 18°41'27.5"N 98°52'09.8"E
    pattern: new RegExp(
      `${NUMBER_START}${MAGNITUDE} ?([NSEW])${SEPARATOR}${MAGNITUDE} ?([NSEW])(?![a-z])`,
      'gi',
    ),
    parseMatch: (match) =>
      convertAngles([createAngle(match[1], match[2]), createAngle(match[3], match[4])]),
  },
  {
    // N13°24.518' E101°12.736'
    pattern: new RegExp(
      `\\b([NSEW])[ :]{0,3}${PREFIXED_MAGNITUDE}${SEPARATOR}([NSEW])[ :]{0,3}${PREFIXED_MAGNITUDE}`,
      'gi',
    ),
    parseMatch: (match) =>
      convertAngles([createAngle(match[2], match[1]), createAngle(match[4], match[3])]),
  },
  {
    // -8°37'14.2", 115°06'51.7" as the whole text. In a message, such angles may be bearings.
    pattern: new RegExp(`^(-?)(${SEXAGESIMAL})[ ,;]{1,3}(-?)(${SEXAGESIMAL})$`, 'g'),
    parseMatch: ([, latSign, latMagnitude, lngSign, lngMagnitude]) =>
      convertAngles([
        createAngle(latMagnitude, latSign ? 'S' : 'N'),
        createAngle(lngMagnitude, lngSign ? 'W' : 'E'),
      ]),
  },
];

/** Replaces typographic and localised units and hemispheres with `°`, `'`, `"` and N, S, E, W. */
export function normaliseAngleNotation(text: string): string {
  return NOTATION_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

function createAngle(magnitude = '', hemisphere = ''): Angle {
  return { magnitude: magnitude.replace(',', '.'), hemisphere: hemisphere.toUpperCase() };
}

function convertAngles(angles: Angle[]): Coordinates | null {
  const lat = angles.find(({ hemisphere }) => 'NS'.includes(hemisphere));
  const lng = angles.find(({ hemisphere }) => 'EW'.includes(hemisphere));
  if (!lat || !lng) return null;

  // geo-coordinates-parser would read the decimal 13.45 as 13°45'.
  const decimalCount = angles.filter(({ magnitude }) => DECIMAL_REGEX.test(magnitude)).length;
  if (decimalCount === 0) return convertSexagesimal(lat, lng);
  return decimalCount === 2 ? createCoordinates(convertDecimal(lat), convertDecimal(lng)) : null;
}

function convertDecimal({ magnitude, hemisphere }: Angle): number {
  return parseFloat(magnitude) * ('SW'.includes(hemisphere) ? -1 : 1);
}

function convertSexagesimal(lat: Angle, lng: Angle): Coordinates | null {
  const text = `${lat.magnitude}${lat.hemisphere}, ${lng.magnitude}${lng.hemisphere}`;
  try {
    // geo-coordinates-parser accepts at most three decimals in the seconds.
    const position = convert(text.replace(/(\.\d{3})\d+ ?"/g, '$1"'), DECIMAL_PLACES);
    return createCoordinates(position.decimalLatitude, position.decimalLongitude);
  } catch {
    return null;
  }
}
