import { normaliseDigits } from '@/core/numbers/normaliseDigits';

const PHONE_NUMBER_REGEX = /\+?\(?\d[\d ().\p{Pd}]*/u;
/** A number of nine or more digits without a space, when a second whole number follows it. */
const FIRST_OF_TWO_NUMBERS_REGEX = /^\+?(?:\d[.\p{Pd}]?){9,}(?= (?:\D*\d){9})/u;

/** Returns the `tel:` URL of the first number in `phoneText`, or null when it has no digits. */
export function getDialUrl(phoneText: string): string | null {
  const numberText = PHONE_NUMBER_REGEX.exec(normaliseDigits(phoneText).replace(/\s/g, ' '))?.[0];
  if (numberText === undefined) return null;
  const phoneNumber = FIRST_OF_TWO_NUMBERS_REGEX.exec(numberText)?.[0] ?? numberText;
  // In "+66 (0)81…" the bracketed trunk prefix is dialled only without the country code.
  const dialledText = phoneNumber.startsWith('+') ? phoneNumber.replace('(0)', '') : phoneNumber;
  return `tel:${dialledText.replace(/[^\d+]/g, '')}`;
}
