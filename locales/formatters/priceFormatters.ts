import { calculatePricePerUnit, getMainPriceUnit } from '@/core/area/areaUnits';
import { formatNumber } from '@/core/numbers/formatNumber';
import { roundToDigits } from '@/core/numbers/roundToDigits';

import type { FormatContext } from './formatContext';

const CURRENCY_SYMBOLS: Record<string, string> = { THB: '฿', USD: '$' };
/** A price per area from this amount up is shown without decimals. */
const MIN_ROUNDED_UNIT_PRICE = 100;

export interface PriceFormatters {
  /** "฿2,850,000" */
  formatPrice: (price: number, currency: string) => string;
  /** The price of one rai, hectare or other main unit, without the unit: "฿1,200,000" */
  formatUnitPrice: (price: number, currency: string, areaSqM: number) => string;
  /** "฿1,200,000 / rai" */
  formatPricePerArea: (price: number, currency: string, areaSqM: number) => string;
}

export function createPriceFormatters({ t, language, unitSystem }: FormatContext): PriceFormatters {
  const unit = getMainPriceUnit(unitSystem);

  function formatPrice(price: number, currency: string): string {
    const fractionDigits = Number.isInteger(roundToDigits(price, 2)) ? 0 : 2;
    const amount = formatNumber(price, language, fractionDigits, fractionDigits);
    const symbol = CURRENCY_SYMBOLS[currency];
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

  return { formatPrice, formatUnitPrice, formatPricePerArea };
}
