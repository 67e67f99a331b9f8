import { getDisplayUnit, SQ_M_PER_UNIT } from '@/core/area/areaUnits';
import { convertToThaiArea } from '@/core/area/thaiArea';
import { formatNumber } from '@/core/numbers/formatNumber';
import { roundToDigits } from '@/core/numbers/roundToDigits';

import type { FormatContext } from './formatContext';

export interface AreaFormatters {
  /** "2-1-50 rai", "3,800 m²" */
  formatArea: (areaSqM: number) => string;
  /** As `formatArea`, but a Thai area has no unit: "2-1-50" */
  formatShortArea: (areaSqM: number) => string;
}

export function createAreaFormatters({ t, language, unitSystem }: FormatContext): AreaFormatters {
  function formatShortArea(areaSqM: number): string {
    if (unitSystem === 'thai') {
      const { rai, ngan, wah } = convertToThaiArea(areaSqM);
      return `${rai}-${ngan}-${formatNumber(wah, language, 2)}`;
    }
    const unit = getDisplayUnit(areaSqM, unitSystem);
    const exactCount = areaSqM / SQ_M_PER_UNIT[unit];
    const fractionDigits = exactCount < 0.1 ? 4 : 2;
    const count = roundToDigits(exactCount, fractionDigits);
    return t(`area.value.${unit}`, { count, value: formatNumber(count, language, fractionDigits) });
  }

  function formatArea(areaSqM: number): string {
    const value = formatShortArea(areaSqM);
    return unitSystem === 'thai' ? t('area.thaiValue', { value }) : value;
  }

  return { formatArea, formatShortArea };
}
