import { normaliseDigits } from '@/core/numbers/normaliseDigits';

const PHONE_NUMBER = /\+?\(?\d[\d ().\p{Pd}]*/u;

/** Returns the `tel:` URL of the first number in `phoneText`, or null when it has no digits. */
export function getDialUrl(phoneText: string): string | null {
  const phoneNumber = PHONE_NUMBER.exec(normaliseDigits(phoneText).replace(/\s/g, ' '))?.[0];
  if (phoneNumber === undefined) return null;
  // In "+66 (0)81…" the bracketed trunk prefix is dialled only without the country code.
  const dialledText = phoneNumber.startsWith('+') ? phoneNumber.replace('(0)', '') : phoneNumber;
  return `tel:${dialledText.replace(/[^\d+]/g, '')}`;
}
