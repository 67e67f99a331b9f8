import { dequal } from 'dequal';
import { z } from 'zod';

import {
  type AreaFieldsResult,
  type EntrySettings,
  formatAreaFields,
  parseAreaFields,
} from '@/core/area/areaFields';
import { calculateTotalPrice, UNITS_BY_SYSTEM } from '@/core/area/areaUnits';
import { coordinatesSchema } from '@/core/geo/coordinates';
import { formatNumber } from '@/core/numbers/formatNumber';
import { parsePriceInput } from '@/core/numbers/parsePriceInput';
import type { Language } from '@/core/settings/settings';
import { trimToNull } from '@/core/text/trimToNull';

import { getPinChanges, type Plot, type PlotChanges, plotSchema } from './plot';

const PRICE_UNITS = Object.values(UNITS_BY_SYSTEM).flatMap((units) => units.priceUnits);

export const plotValuesSchema = plotSchema
  .pick({ currency: true, aspect: true, slope: true, soil: true, documentType: true })
  .extend({
    /** Null while unedited, because a link can resolve and name the plot under the open form. */
    name: z.string().nullable(),
    areaTexts: z.array(z.string()),
    priceText: z.string(),
    priceBasis: z.enum(['total', ...PRICE_UNITS]),
    soilNote: z.string(),
    contactName: z.string(),
    contactPhone: z.string(),
    notes: z.string(),
    /** Null until the user moves the pin in this form. */
    pin: coordinatesSchema.nullable(),
  });

export type PlotValues = z.infer<typeof plotValuesSchema>;

interface PriceFieldResult {
  error: 'invalid' | 'currencyMismatch' | 'missingArea' | null;
  /** The total price. */
  price: number | null;
}

export interface PlotFormResult {
  areaFields: AreaFieldsResult;
  priceField: PriceFieldResult;
  /** Null when a field has an error. */
  changes: PlotChanges | null;
}

export function getPlotValues(plot: Plot, settings: EntrySettings): PlotValues {
  return {
    name: null,
    areaTexts: formatAreaFields(plot.areaSqM, settings),
    priceText: plot.price === null ? '' : formatNumber(plot.price, settings.language, 2),
    priceBasis: 'total',
    currency: plot.currency,
    aspect: plot.aspect,
    slope: plot.slope,
    soil: plot.soil,
    soilNote: plot.soilNote ?? '',
    documentType: plot.documentType,
    contactName: plot.contactName ?? '',
    contactPhone: plot.contactPhone ?? '',
    notes: plot.notes ?? '',
    pin: null,
  };
}

function parsePriceField(
  { priceText, priceBasis, currency }: PlotValues,
  areaSqM: number | null,
  language: Language,
): PriceFieldResult {
  if (priceText.trim() === '') return { error: null, price: null };
  const input = parsePriceInput(priceText, language, currency);
  if (input.kind !== 'price') return { error: input.kind, price: null };
  if (priceBasis === 'total') return { error: null, price: input.price };
  if (areaSqM === null) return { error: 'missingArea', price: null };
  return { error: null, price: calculateTotalPrice(input.price, areaSqM, priceBasis) };
}

export function parsePlotValues(
  values: PlotValues,
  plot: Plot,
  settings: EntrySettings,
): PlotFormResult {
  // The fields show a rounded conversion, so parsing untouched fields would change the area.
  const isAreaUntouched = dequal(values.areaTexts, formatAreaFields(plot.areaSqM, settings));
  const areaFields = isAreaUntouched
    ? { errors: [], area: { areaSqM: plot.areaSqM, areaEntry: plot.areaEntry } }
    : parseAreaFields(values.areaTexts, settings);
  const priceField = parsePriceField(values, areaFields.area?.areaSqM ?? null, settings.language);
  if (areaFields.area === null || priceField.error)
    return { areaFields, priceField, changes: null };

  const changes = {
    ...areaFields.area,
    ...(values.pin && getPinChanges(values.pin)),
    ...(values.name !== null && { name: trimToNull(values.name.replace(/\s+/g, ' ')) }),
    price: priceField.price,
    currency: values.currency,
    aspect: values.aspect,
    slope: values.slope,
    soil: values.soil,
    soilNote: trimToNull(values.soilNote),
    documentType: values.documentType,
    contactName: trimToNull(values.contactName),
    contactPhone: trimToNull(values.contactPhone),
    notes: trimToNull(values.notes),
  };
  return { areaFields, priceField, changes };
}
