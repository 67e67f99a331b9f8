import type { Language } from '@/core/settings/settings';

import { createAlternation } from './createAlternation';
import { ASIAN_MAGNITUDES, DIGIT_WORDS, MAGNITUDES } from './numberWords';
import { parseDecimal } from './parseDecimal';

const MYRIAD = 1e4;
const DOUBLE_PRECISION_DIGITS = 15;
const WORD_REGEX = new RegExp(
  `(${createAlternation([...DIGIT_WORDS.keys(), ...MAGNITUDES.keys()])})`,
);

/** Parses digits, digit words and magnitudes: "4.1 ล้าน", "1억 2천만", "สองล้านห้าแสน". */
export function parseNumeral(normalisedText: string, language: Language): number | null {
  const tokens = normalisedText
    .split(WORD_REGEX)
    .map((token) => token.trim())
    .filter((token) => token !== '');
  const isBareMagnitude = (MAGNITUDES.get(normalisedText) ?? 0) > 10;
  const value = isBareMagnitude ? null : evaluateTokens(tokens, language);
  return value !== null && value <= Number.MAX_SAFE_INTEGER ? value : null;
}

/** Splits `tokens` at their largest magnitude, into coefficient × magnitude + remainder. */
function evaluateTokens(tokens: string[], language: Language): number | null {
  const magnitudes = tokens.map((token) => MAGNITUDES.get(token) ?? 0);
  const magnitude = Math.max(0, ...magnitudes);
  if (magnitude === 0) {
    const digits = tokens.join('');
    return DIGIT_WORDS.get(digits) ?? parseDecimal(digits, language);
  }

  const magnitudeIndex = magnitudes.indexOf(magnitude);
  const isAsian = tokens.some((token) => ASIAN_MAGNITUDES.has(token));
  const coefficientTokens = tokens.slice(0, magnitudeIndex);
  const remainderTokens = tokens.slice(magnitudeIndex + 1);

  const impliesOne = isAsian && magnitudeIndex === 0;
  const coefficient = impliesOne ? 1 : evaluateTokens(coefficientTokens, language);
  if (coefficient === null) return null;
  const isOutOfOrder = coefficientTokens.length > 1 && (!isAsian || coefficient >= MYRIAD);
  if (isOutOfOrder) return null;

  // 4.1 * 1e6 is 4099999.9999999995 in IEEE 754.
  const product = Number((coefficient * magnitude).toPrecision(DOUBLE_PRECISION_DIGITS));
  if (remainderTokens.length === 0) return product;

  const literalRemainder = evaluateTokens(remainderTokens, language);
  if (literalRemainder === null || !Number.isInteger(coefficient)) return null;
  const isShorthand = isAsian && !remainderTokens.join('').startsWith('0');
  const remainder = isShorthand ? expandShorthand(literalRemainder, magnitude) : literalRemainder;

  // "1 млн 200" omits a magnitude, so its literal value is wrong.
  const isAmbiguous = remainderTokens.length === 1 && remainder < magnitude / 100;
  // "二百五" is 250 in Chinese and 205 in Japanese.
  const isDigitAfterHundred = magnitude === 100 && remainder < 10;
  return isAmbiguous || isDigitAfterHundred || remainder >= magnitude ? null : product + remainder;
}

/** Restores the magnitude that speech omits: "3万5" is 3万5千, and "1억 5천" is 1억 5천만. */
function expandShorthand(remainder: number, magnitude: number): number {
  if (!Number.isInteger(remainder) || magnitude < 1e3) return remainder;
  if (remainder < 10) return (remainder * magnitude) / 10;
  return magnitude === MYRIAD ** 2 && remainder < MYRIAD ? remainder * MYRIAD : remainder;
}
