import type { Language } from '@/core/settings/settings';

// Each format captures the integer part and the fraction.
const UNAMBIGUOUS_FORMATS = [
  /^(?!0\d{8})(\d+)$/, // 1500, but no phone number
  /^(\d*)[.,](\d{1,2})$/, // 1.5 and 1,5: a keypad may have only one of the two
  /^(0?)[.,](\d+)$/, // 0,125
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d+))?$/, // 1 500,25
  /^([1-9]\d{0,2}(?:,\d{3})+)\.(\d+)$/, // 1,500.25
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/, // 1.500,25
  /^([1-9]\d{0,2}(?:(?:,\d{3}){2,}|(?:\.\d{3}){2,}))$/, // 1,500,000 and 1.500.000
];

const DECIMAL_POINT_FORMATS = [
  ...UNAMBIGUOUS_FORMATS,
  /^([1-9]\d{0,2},\d{3})$/, // 1,500
  /^(?!\d{1,3}\.000$)(\d+)\.(\d+)$/, // 1.125, but 850.000 may be grouped
];

const DECIMAL_COMMA_FORMATS = [
  ...UNAMBIGUOUS_FORMATS,
  /^([1-9]\d{0,2}\.000)$/, // 850.000
  /^(?!\d{1,3},000$)(\d+),(\d+)$/, // 1,125, but 850,000 may be grouped
  /^(?!\d{1,3}\.\d{3}$)(\d+)\.(\d+)$/, // 1.1255, but 1.125 may be grouped
];

/** "1,500.000" is more often a mistyped 1,500,000 than 1500. */
const MIXED_GROUPING_REGEX = /[, ]\d{3}\.000$| \d{3},000$/;

/** Parses ASCII digits with separators. Returns `null` if they are misplaced or ambiguous. */
export function parseDecimal(text: string, language: Language): number | null {
  const formats = language === 'ru' ? DECIMAL_COMMA_FORMATS : DECIMAL_POINT_FORMATS;
  const match = formats.find((format) => format.test(text))?.exec(text);
  if (!match || MIXED_GROUPING_REGEX.test(text)) return null;

  const [, integerPart = '', fraction = '0'] = match;
  return Number(`${integerPart.replace(/\D/g, '')}.${fraction}`);
}
