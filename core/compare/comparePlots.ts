import type { Coordinates } from '@/core/geo/coordinates';
import type { PlotSummary } from '@/core/plots/plot';
import { sortPlots } from '@/core/plots/sortPlots';
import type { SortOrder } from '@/core/settings/settings';

export const MIN_COMPARED_PLOT_COUNT = 2;
export const MAX_COMPARED_PLOT_COUNT = 4;

export interface ComparedValue {
  plot: PlotSummary;
  /** The displayed value. Null when the plot lacks it. */
  text: string | null;
}

/** Ignores the currency of a plot that has no price. */
export function hasMixedCurrencies(plots: PlotSummary[]): boolean {
  const pricedPlots = plots.filter(({ price }) => price !== null);
  return new Set(pricedPlots.map(({ currency }) => currency)).size > 1;
}

/**
 * Returns the values that come first in `sortOrder`. Values with equal `text` are a tie. There is no
 * best value unless two known values differ, or among prices in different currencies.
 */
export function findBestValues(
  values: ComparedValue[],
  sortOrder: SortOrder,
  position: Coordinates | null,
): ComparedValue[] {
  const knownValues = values.filter(({ text }) => text !== null);
  const plots = knownValues.map(({ plot }) => plot);
  const isPriceOrder = sortOrder === 'price' || sortOrder === 'pricePerArea';
  if (!plots[0] || (isPriceOrder && hasMixedCurrencies(plots))) return [];

  const [bestPlot] = sortPlots(plots, { sortOrder, currency: plots[0].currency, position });
  const bestText = knownValues.find(({ plot }) => plot === bestPlot)?.text;
  const bestValues = knownValues.filter(({ text }) => text === bestText);
  return bestValues.length < knownValues.length ? bestValues : [];
}
