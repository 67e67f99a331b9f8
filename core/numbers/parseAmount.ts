import type { Language } from '@/core/settings/settings';

import { CURRENCY_PATTERN, findCurrencies } from './currencyMarkers';
import { normaliseNumberText } from './normaliseNumberText';
import { parseNumeral } from './parseNumeral';

interface Amount {
  value: number;
  /** The ISO codes that fit the currency markers, or `null` if there is no marker. */
  currencies: string[] | null;
}

const MAX_AMOUNT_LENGTH = 80;
const OUTER_MARKERS_REGEX = new RegExp(
  `^(?:${CURRENCY_PATTERN} ?){1,2}|(?: ?${CURRENCY_PATTERN}){1,2}$`,
  'g',
);
/**
 * The mark of a whole amount (".-", "ถ้วน", "整"), or a separator whose digits are not typed yet.
 * The magnitudes "ล." and "т." keep their point.
 */
const TERMINATOR_REGEX = / ?(?:[.,][-–]|ถ้วน|整|也)$|(?<![.,]|[\d ][ลт])[.,]$/;

/** Parses a non-negative number with optional currency markers before and after it. */
export function parseAmount(text: string, language: Language): Amount | null {
  const normalisedText = normaliseNumberText(text);
  if (normalisedText.length > MAX_AMOUNT_LENGTH) return null;

  const numeral = normalisedText
    .replace(TERMINATOR_REGEX, '')
    .replace(OUTER_MARKERS_REGEX, '')
    .replace(TERMINATOR_REGEX, '');
  const value = parseNumeral(numeral, language);
  return value === null ? null : { value, currencies: findCurrencies(normalisedText) };
}
