import { intersectCurrencies } from '@/core/numbers/currencyMarkers';
import type { Language } from '@/core/settings/settings';

import { PLOT_COUNT_REGEX } from './areaKeywords';
import { detectMessageLanguage } from './detectMessageLanguage';
import { findPlotAreas, hasConflictingAreas } from './findPlotAreas';
import { findPriceCandidates } from './findPriceCandidates';
import { findQuantities, type Quantity } from './findQuantities';
import { normaliseMessage } from './normaliseMessage';
import { selectPrice } from './selectPrice';

export interface ListingDetails {
  areaSqM: number | null;
  /** The total asking price. */
  price: number | null;
  /** The ISO 4217 code that the message names for `price`. */
  currency: string | null;
}

/** Decides "元", "¥" and "$", which several currencies share. */
const CURRENCY_BY_LANGUAGE: Partial<Record<Language, string>> = {
  'zh-Hans': 'CNY',
  'zh-Hant': 'TWD',
};

/**
 * Extracts the area and the asking price of one plot from a seller's message. A value is `null`
 * when it is absent or ambiguous. `text` can be in any supported language; the interface `language`
 * applies only when the script of `text` does not identify one.
 */
export function parseListingMessage(text: string, language: Language): ListingDetails {
  const message = normaliseMessage(text);
  const messageLanguage = detectMessageLanguage(message, language);
  const quantities = findQuantities(message, messageLanguage);

  const areas = findPlotAreas(quantities, message);
  // With several plots in one message, a price may belong to any of them.
  if (hasConflictingAreas(areas) || PLOT_COUNT_REGEX.test(message)) {
    return { areaSqM: null, price: null, currency: null };
  }
  const areaSqM = areas[0]?.areaSqM || null;

  const candidates = findPriceCandidates(quantities, message);
  const price = selectPrice(candidates, areas);
  const currency = price === null ? null : selectCurrency(candidates, messageLanguage);
  return { areaSqM, price, currency };
}

function selectCurrency(quantities: Quantity[], language: Language): string | null {
  const codes = intersectCurrencies(
    quantities.flatMap(({ currencies }) => (currencies ? [currencies] : [])),
  );
  return codes?.find((code) => code === CURRENCY_BY_LANGUAGE[language]) ?? codes?.[0] ?? null;
}
