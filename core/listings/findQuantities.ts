import { findCurrencies } from '@/core/numbers/currencyMarkers';
import { parseNumberInput } from '@/core/numbers/parseNumberInput';
import type { Language } from '@/core/settings/settings';

import { type ListingUnit, UNITS_BY_TERM } from './areaUnitTerms';
import { joinRegexes } from './joinRegexes';
import { QUANTITY_REGEX } from './quantityRegex';

export interface Quantity {
  numeral: string;
  /** `null` if the numeral is masked, malformed, open-ended or part of a range. */
  value: number | null;
  /** The unit of an area. */
  unit: ListingUnit | undefined;
  /** The unit of "15,000 บาท/ตร.ว.". */
  perUnit: ListingUnit | undefined;
  currencies: string[] | null;
  /** The text since the previous quantity, up to `CONTEXT_LENGTH` characters. */
  textBefore: string;
  /** The last clause of `textBefore`, without trailing punctuation. */
  label: string;
  /** The following `CONTEXT_LENGTH` characters of the message. */
  textAfter: string;
}

const CONTEXT_LENGTH = 60;
const CLAUSE_BOUNDARY_REGEX = /[\n,;!?。、|]|(?<=[a-zа-я]{4}|[가-힣])\. /;
const TRAILING_PUNCTUATION_REGEX = /[^\p{L}\p{M}㎡]+$/u;

const RANGE_CONNECTOR_REGEX =
  /^ ?(?:[-–—~〜/×*]|x|to|or|and|ถึง|หรือ|до|или|[到至或]|から|에서|내지) ?$/;
const REDUCTION_CONNECTOR_REGEX = /^ ?(?:to|до|から|에서) ?$/;
const OPEN_ENDED_SUFFIX_REGEX = joinRegexes([
  /^(?:\+|[~〜](?! ?\d)| ?x(?![a-wyz]))/,
  /^ ?(?:กว่า|เศษ|ขึ้นไป|(?:ต้น|กลาง|ปลาย|นิด) ?ๆ)/,
  /^ (?:and up|or more|and a half|с лишним|с небольшим|с половиной)/,
  /^ ?(?:[多余餘几幾起超強弱零]|台(?![幣币北中南東])|以[上下内內]|出[头頭]|[前後]半)/,
  /^(?:대(?!지)| ?(?:이상|이하|부터|남짓|[초중후]반))/,
]);
const MASK_PREFIX_REGEX = /(?:\bx+|[○〇◯●几幾数數])[.,]?$/;
const LARGE_MAGNITUDE_REGEX = /(?:ล้าน|แสน|[万萬億亿억]|млн)$/;
/** A number without a unit may belong to the magnitude before it: "2 ล้าน 5 ต่อได้". */
const POSSIBLE_REMAINDER_REGEX = joinRegexes([
  /^ ?\d+(?:,\d{3})*(?![.,-]?\d| ?(?:ไร่|งาน|ตร|ตาราง|นาที|กม|[평坪亩㎡m분分]|сот|га))/,
  /^(?:สอง|สาม|สี่|ห้า|หก|เจ็ด|แปด|เก้า| \S{2,5}แสน| ?[가-힣]?천만)/,
]);

/** Returns the numbers of a normalised `message` in order, each with its unit and context. */
export function findQuantities(message: string, language: Language): Quantity[] {
  const quantities: Quantity[] = [];
  let previousEndIndex = 0;
  for (const match of message.matchAll(QUANTITY_REGEX)) {
    const quantity = createQuantity(match, previousEndIndex, language);
    if (isOrdinaryWord(quantity)) continue;
    quantities.push(quantity);
    previousEndIndex = match.index + match[0].length;
  }

  return quantities.map((quantity, index) =>
    isRange(quantities[index - 1], quantity) || isRange(quantity, quantities[index + 1])
      ? { ...quantity, value: null }
      : quantity,
  );
}

function createQuantity(
  match: RegExpExecArray,
  previousEndIndex: number,
  language: Language,
): Quantity {
  const [matchedText] = match;
  const { prefix, numeral = '', unit = '', half, perUnit = '' } = match.groups ?? {};
  const endIndex = match.index + matchedText.length;
  const textBefore = match.input.slice(previousEndIndex, match.index).slice(-CONTEXT_LENGTH);
  const textAfter = match.input.slice(endIndex, endIndex + CONTEXT_LENGTH);
  const clauses = textBefore.replace(TRAILING_PUNCTUATION_REGEX, '').split(CLAUSE_BOUNDARY_REGEX);

  const isIndefinite =
    MASK_PREFIX_REGEX.test(textBefore) ||
    OPEN_ENDED_SUFFIX_REGEX.test(textAfter) ||
    (LARGE_MAGNITUDE_REGEX.test(matchedText) && POSSIBLE_REMAINDER_REGEX.test(textAfter)) ||
    // A Japanese 畝 is 99 m², and a Chinese one 667 m².
    (language === 'ja' && unit === '畝') ||
    // Outside Russian, "118 200" is as likely two numbers as one.
    (language !== 'ru' && /\d \d/.test(numeral) && !numeral.endsWith(' 000'));
  const value = isIndefinite ? null : parseNumberInput(numeral, language);

  return {
    numeral,
    value: value !== null && half ? value + 0.5 : value,
    // "$5,000 acre" is a unit price.
    unit: prefix ? undefined : UNITS_BY_TERM.get(unit),
    perUnit: UNITS_BY_TERM.get(prefix ? unit || perUnit : perUnit),
    currencies: findCurrencies(matchedText),
    textBefore,
    label: clauses.at(-1) ?? '',
    textAfter,
  };
}

/** Number words are also syllables of other words, so they need a unit or the size of a price. */
function isOrdinaryWord({ numeral, value, unit, currencies }: Quantity): boolean {
  if (/\d/.test(numeral)) return false;
  return /^[가-힣]$/.test(numeral) || (!unit && !currencies && (value ?? 0) < 10_000);
}

function isRange(first: Quantity | undefined, second: Quantity | undefined): boolean {
  if (!first || !second || !RANGE_CONNECTOR_REGEX.test(second.textBefore)) return false;
  if (first.unit) return first.unit === second.unit && !second.textBefore.includes('/');

  const isFirstPrice = first.currencies !== null || /\D$/.test(first.numeral);
  if (isFirstPrice && second.unit) return false;

  const isDescending = (first.value ?? 0) > (second.value ?? Infinity);
  return !(isFirstPrice && isDescending && REDUCTION_CONNECTOR_REGEX.test(second.textBefore));
}
