import type { Language } from '@/core/settings/settings';

import { parseAmount } from './parseAmount';

type PriceInputResult =
  { kind: 'price'; price: number } | { kind: 'invalid' } | { kind: 'currencyMismatch' };

/** Parses a price in `currency`, an ISO 4217 code. Empty `text` is invalid. */
export function parsePriceInput(
  text: string,
  language: Language,
  currency: string,
): PriceInputResult {
  // The marker table holds only common currencies, and `currency` can be any.
  const ownCodeRegex = new RegExp(`^${currency}|${currency}$`, 'i');
  const amount = parseAmount(text.trim().replace(ownCodeRegex, ''), language);

  if (amount === null) return { kind: 'invalid' };
  if (amount.currencies && !amount.currencies.includes(currency)) {
    return { kind: 'currencyMismatch' };
  }
  return { kind: 'price', price: amount.value };
}
