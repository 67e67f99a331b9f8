import type { Language } from '@/core/settings/settings';

import { roundToDigits } from './roundToDigits';

// Constructing a NumberFormat is slow on Android.
const numberFormats = new Map<string, Intl.NumberFormat>();

export function formatNumber(
  value: number,
  language: Language,
  maximumFractionDigits = 0,
  minimumFractionDigits = 0,
): string {
  const key = `${language}/${minimumFractionDigits}/${maximumFractionDigits}`;
  const numberFormat =
    numberFormats.get(key) ??
    new Intl.NumberFormat(language, { minimumFractionDigits, maximumFractionDigits });
  numberFormats.set(key, numberFormat);
  // iOS and Android round a half differently, so the value is rounded first.
  return numberFormat.format(roundToDigits(value, maximumFractionDigits));
}
