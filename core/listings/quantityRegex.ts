import { createAlternation } from '@/core/numbers/createAlternation';
import { CURRENCY_PATTERN } from '@/core/numbers/currencyMarkers';
import { ASIAN_MAGNITUDES, DIGIT_WORDS, EUROPEAN_MAGNITUDES } from '@/core/numbers/numberWords';

import { UNIT_PATTERN } from './areaUnitTerms';

const DIGIT_WORD = createAlternation(DIGIT_WORDS.keys());
const ASIAN_MAGNITUDE = createAlternation(ASIAN_MAGNITUDES.keys());
const EUROPEAN_MAGNITUDE = createAlternation(EUROPEAN_MAGNITUDES.keys());

/** Includes masking characters, so that "2.xx" is rejected as a whole. */
const DIGITS = String.raw`(?:(?<![^\s(])\.)?\d(?:[.,]?[\dx○〇◯●]| \d{3}(?!\d|,\d{3}))*`;
/** The text after a shorthand digit, which tells "2 ล้าน 5" from "2 ล้าน 5 นาที". */
const NUMERAL_END = String.raw`(?= ?(?:$|[\n;!?)。、/~]|[.,](?!\d)|บาท|ครับ|ค่ะ|คะ|จ้า|นะ|เอง|[元円원에으입이で一每]))`;
const SHORTHAND_TAIL = `(?:(?: ?${DIGITS}|(?![일이一])${DIGIT_WORD})${NUMERAL_END})?`;

const ASIAN_TERMS = ` ?${ASIAN_MAGNITUDE}+(?:(?: ?${DIGITS} ?|${DIGIT_WORD})${ASIAN_MAGNITUDE}+)*${SHORTHAND_TAIL}`;
const EUROPEAN_TERMS = ` ?${EUROPEAN_MAGNITUDE}(?: ${DIGITS} ?(?=[тt])${EUROPEAN_MAGNITUDE})?`;
const WORD_NUMERAL = `(?:(?!(?<=[万萬千])一${UNIT_PATTERN})${DIGIT_WORD}|${ASIAN_MAGNITUDE}|[零〇点點])+`;
const NUMERAL = `${DIGITS}(?:${ASIAN_TERMS}|${EUROPEAN_TERMS})?|${WORD_NUMERAL}`;

/** Signs, codes and Chinese currency names precede an amount. Other words only follow it. */
const CURRENCY_PREFIX = `(?:(?=[$£¥฿₠-₿a-z]|..?[幣币金铢銖])${CURRENCY_PATTERN} ?){0,2}`;
/** Leaves the sign of "5 $40,000" to the next amount. */
const CURRENCY_SUFFIX = String.raw`(?:\.-)?(?:(?! ${CURRENCY_PATTERN}\d) ?${CURRENCY_PATTERN}| ?\(${CURRENCY_PATTERN}\)){0,2}`;
/** Leaves the unit of "2 ล้าน ไร่ละ 5 แสน" to the next amount. */
const UNIT = String.raw`${UNIT_PATTERN}(?!\.? ?ละ|า ?ละ|당|[単單单数數]|[あ当]たり)`;
const PER_UNIT = String.raw`\(?(?:/|per|an?|ต่อ|за|每|一) ?(?:1 ?)?(?<perUnit>${UNIT})`;

/** Matches a numeral with its area unit, or with its currency markers and the unit it is per. */
export const QUANTITY_REGEX = new RegExp(
  `(?<prefix>${CURRENCY_PREFIX})(?<numeral>${NUMERAL})` +
    `(?:[ -]?(?<unit>${UNIT})(?<half> ?ครึ่ง|半)?|${CURRENCY_SUFFIX}(?: ?${PER_UNIT})?)`,
  'g',
);
