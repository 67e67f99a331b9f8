import { type AreaFormatters, createAreaFormatters } from './areaFormatters';
import { createDateFormatters, type DateFormatters } from './dateFormatters';
import type { FormatContext } from './formatContext';
import { createMeasureFormatters, type MeasureFormatters } from './measureFormatters';
import { createPriceFormatters, type PriceFormatters } from './priceFormatters';

export type Formatters = AreaFormatters & DateFormatters & MeasureFormatters & PriceFormatters;

export function createFormatters(context: FormatContext): Formatters {
  return {
    ...createAreaFormatters(context),
    ...createDateFormatters(context),
    ...createMeasureFormatters(context),
    ...createPriceFormatters(context),
  };
}
