import { type ListingUnit, UNIT_PATTERN, UNITS_BY_TERM } from './areaUnitTerms';
import type { Quantity } from './findQuantities';
import {
  ASKING_LABEL_REGEX,
  ASKING_SUFFIX_REGEX,
  DEFINITION_SUFFIX_REGEX,
  OTHER_AMOUNT_DEFINITION_REGEX,
  OTHER_AMOUNT_LABEL_REGEX,
  OTHER_AMOUNT_SUFFIX_REGEX,
  OTHER_RATE_LABEL_REGEX,
  REDUCTION_REGEX,
  RENTAL_REGEX,
  SALE_REGEX,
  UNKNOWN_PRICE_REGEX,
} from './priceKeywords';

export interface PriceCandidate extends Quantity {
  /** Whether the context marks the amount as the asking price. Other candidates only compete. */
  isAskingPrice: boolean;
}

const MIN_TOTAL_PRICE = 1000;
const MIN_TOTAL_PRICE_WITHOUT_CURRENCY = 10_000;
const PER_UNIT_LABEL_REGEX = new RegExp(
  `(${UNIT_PATTERN}) ?(?:ละ|당|단가|[単单單][価价價]|[あ当]た?り)|(?:per|ต่อ|за|每|/) ?(${UNIT_PATTERN})|(坪)$`,
);
/** A unit after the amount, with no number of its own: "15万円(坪)", "$9,000 firm per acre". */
const DETACHED_UNIT_REGEX = new RegExp(
  String.raw`^\D{0,15}(?:per|ต่อ|за|[每(]) ?${UNIT_PATTERN}(?!\D{0,15}\d)`,
);
/** "200 m" is a distance unless one of these precedes it. */
const MILLION_LABEL_REGEX = /(?:price|price is|priced at|asking|wants|ราคา)$/;
/** A numeral with a magnitude, or with round or masked thousands: "2.x ล้าน", "1,xxx,xxx". */
const LARGE_NUMERAL_REGEX = /[^\d.,x ]|^[1-9].*[0x]{3}$/;
/** The text between an area and its price: punctuation, or the "of land for" of a sentence. */
const AREA_CONNECTOR_REGEX = /^\P{L}*$|^(?: (?:of )?[a-z]+)? (?:for|at) $|^ за $|^で$/u;
/** A word of the same phrase. In Thai and Chinese, a space ends the phrase. */
const DESCRIPTION_SUFFIX_REGEX = /^(?: [a-zа-я가-힣]|(?!ครับ|ค่ะ|です|입니다)\p{L})/u;
const SENTENCE_START_REGEX = /[\n.!。]\P{L}*$/u;
const CLAUSE_END_REGEX = /^(?! ?\p{L})/u;

/** Returns the amounts of money that are not known to be something other than the asking price. */
export function findPriceCandidates(quantities: Quantity[], message: string): PriceCandidate[] {
  const isRental = RENTAL_REGEX.test(message) && !SALE_REGEX.test(message);
  if (isRental || UNKNOWN_PRICE_REGEX.test(message)) return [];

  const amounts = quantities
    .map((quantity) => ({ ...quantity, perUnit: quantity.perUnit ?? findPerUnit(quantity.label) }))
    .map((quantity, index) => ({
      ...quantity,
      isAskingPrice: hasAskingContext(quantity, quantities[index - 1]),
    }))
    .filter(isMoney);

  return amounts.flatMap((amount, index) => {
    const previousAmount = amounts[index - 1];
    const isOldPrice = isReduction(amount, amounts[index + 1]);
    if (isOldPrice || isOtherAmount(amount) || isConversion(previousAmount, amount)) return [];
    if (mayOmitUnit(previousAmount, amount) || mayOmitMagnitude(amount) || mayBeRate(amount)) {
      return { ...amount, value: null };
    }
    return isReduction(previousAmount, amount) ? { ...amount, isAskingPrice: true } : amount;
  });
}

function findPerUnit(label: string): ListingUnit | undefined {
  const unitTerm = PER_UNIT_LABEL_REGEX.exec(label)?.slice(1).find(Boolean);
  return UNITS_BY_TERM.get(unitTerm ?? '');
}

function hasAskingContext(quantity: Quantity, previousQuantity: Quantity | undefined): boolean {
  const { label, textBefore, textAfter } = quantity;
  if (ASKING_LABEL_REGEX.test(label) || ASKING_SUFFIX_REGEX.test(textAfter)) return true;
  if (quantity.perUnit) return true;

  // An amount that no word describes is the price: "5 acres, $60,000".
  if (previousQuantity?.unit && AREA_CONNECTOR_REGEX.test(textBefore)) {
    return !DESCRIPTION_SUFFIX_REGEX.test(textAfter);
  }
  const startsSentence =
    (!previousQuantity && label === '') || SENTENCE_START_REGEX.test(textBefore);
  return startsSentence && CLAUSE_END_REGEX.test(textAfter);
}

function isMoney({ numeral, value, unit, perUnit, currencies, label }: Quantity): boolean {
  if (unit) return false;
  if (perUnit) return true;
  if (currencies) return value === null || value >= MIN_TOTAL_PRICE;
  if (numeral.endsWith('m')) return MILLION_LABEL_REGEX.test(label);
  if (value === null) return LARGE_NUMERAL_REGEX.test(numeral);

  const mayBeIdentifier = /^\d+$/.test(numeral) && !ASKING_LABEL_REGEX.test(label);
  return value >= MIN_TOTAL_PRICE_WITHOUT_CURRENCY && !mayBeIdentifier;
}

function isOtherAmount({ label, textAfter, perUnit }: Quantity): boolean {
  const definition = DEFINITION_SUFFIX_REGEX.exec(textAfter)?.slice(1).find(Boolean) ?? '';
  return (
    OTHER_AMOUNT_LABEL_REGEX.test(label) ||
    OTHER_AMOUNT_DEFINITION_REGEX.test(definition) ||
    OTHER_AMOUNT_SUFFIX_REGEX.test(textAfter) ||
    (!perUnit && OTHER_RATE_LABEL_REGEX.test(label))
  );
}

function isReduction(first: Quantity | undefined, second: Quantity | undefined): boolean {
  if (!first?.value || !second?.value || first.perUnit !== second.perUnit) return false;
  const ratio = second.value / first.value;
  return ratio >= 0.5 && ratio < 1 && REDUCTION_REGEX.test(second.textBefore);
}

/** Detects the second amount of "3.6M THB (about $100k)". */
function isConversion(first: Quantity | undefined, second: Quantity): boolean {
  if (!first?.currencies || !second.currencies) return false;
  return first.currencies[0] !== second.currencies[0] && /^[ ,]*[(≈约約]/.test(second.textBefore);
}

/** Detects the second amount of "จากไร่ละ 400,000 เหลือ 350,000". */
function mayOmitUnit(first: Quantity | undefined, second: Quantity): boolean {
  if (!first?.perUnit || second.perUnit || !isOtherAmount(first)) return false;
  return (second.value ?? 0) < 2 * (first.value ?? 0);
}

/** Detects an amount that may be per unit although no unit is attached to it: "100坪 @15万円". */
function mayBeRate({ perUnit, textBefore, textAfter }: Quantity): boolean {
  return !perUnit && (/@ ?$/.test(textBefore) || DETACHED_UNIT_REGEX.test(textAfter));
}

/** Detects "ไร่ละ 1.2", which omits "ล้าน", and "매매가 25,000", which omits "만원". */
function mayOmitMagnitude({ numeral, value, currencies, label }: Quantity): boolean {
  if (currencies || value === null || /[^\d.,]/.test(numeral)) return false;
  return value < (/[가-힣]/.test(label) ? 1_000_000 : 1000);
}
