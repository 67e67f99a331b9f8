import { calculatePricePerUnit, getMainPriceUnit } from '@/core/area/areaUnits';
import { formatNumber } from '@/core/numbers/formatNumber';
import { roundToDigits } from '@/core/numbers/roundToDigits';

import { loadLocaleData } from '../loadLocaleData';
import type { FormatContext } from './formatContext';

/** A price per area from this amount up is shown without decimals. */
const MIN_ROUNDED_UNIT_PRICE = 100;

export interface PriceFormatters {
  /** "THB ฿", or the code alone for a currency without a symbol of its own */
  formatCurrency: (currency: string) => string;
  /** "฿2,850,000" */
  formatPrice: (price: number, currency: string) => string;
  /** The price of one rai, hectare or other main unit, without the unit: "฿1,200,000" */
  formatUnitPrice: (price: number, currency: string, areaSqM: number) => string;
  /** "฿1,200,000 / rai" */
  formatPricePerArea: (price: number, currency: string, areaSqM: number) => string;
}

export function createPriceFormatters({ t, language, unitSystem }: FormatContext): PriceFormatters {
  const unit = getMainPriceUnit(unitSystem);
  const { currencySymbols } = loadLocaleData(language);

  function formatCurrency(currency: string): string {
    const symbol = currencySymbols[currency];
    return symbol ? `${currency} ${symbol}` : currency;
  }

  function formatPrice(price: number, currency: string): string {
    const fractionDigits = Number.isInteger(roundToDigits(price, 2)) ? 0 : 2;
    const amount = formatNumber(price, language, fractionDigits, fractionDigits);
    const symbol = currencySymbols[currency];
    return symbol
      ? t('money.withSymbol', { symbol, amount })
      : t('money.withCode', { code: currency, amount });
  }

  function formatUnitPrice(price: number, currency: string, areaSqM: number): string {
    const unitPrice = calculatePricePerUnit(price, areaSqM, unit);
    return formatPrice(
      unitPrice < MIN_ROUNDED_UNIT_PRICE ? unitPrice : Math.round(unitPrice),
      currency,
    );
  }

  function formatPricePerArea(price: number, currency: string, areaSqM: number): string {
    return t(`money.perUnit.${unit}`, { price: formatUnitPrice(price, currency, areaSqM) });
  }

  return { formatCurrency, formatPrice, formatUnitPrice, formatPricePerArea };
}
