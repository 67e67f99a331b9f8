import type { Coordinates } from '@/core/geo/coordinates';
import type { SortOrder } from '@/core/settings/settings';

import type { PlotSummary } from './plot';
import { getPlotDistanceM } from './plotDistance';

interface SortOptions {
  sortOrder: SortOrder;
  /** The user's currency, whose prices come first. */
  currency: string;
  position: Coordinates | null;
}

/** Plots are ordered by `group`, then by `value`, both ascending. */
interface SortKey {
  group: string;
  value: number;
}

function getSortKey(plot: PlotSummary, options: SortOptions): SortKey | null {
  const currencyGroup = plot.currency === options.currency ? '' : plot.currency;

  switch (options.sortOrder) {
    case 'newest':
      return { group: '', value: -Date.parse(plot.createdAt) };
    case 'rating':
      return plot.averageRating === null ? null : { group: '', value: -plot.averageRating };
    case 'price':
      return plot.price === null ? null : { group: currencyGroup, value: plot.price };
    case 'pricePerArea':
      if (plot.price === null || plot.areaSqM === null) return null;
      return { group: currencyGroup, value: plot.price / plot.areaSqM };
    case 'distance': {
      const distanceM = getPlotDistanceM(plot, options.position);
      return distanceM === null ? null : { group: '', value: distanceM };
    }
  }
}

function compareSortKeys(left: SortKey | null, right: SortKey | null): number {
  if (left === null || right === null) return Number(left === null) - Number(right === null);
  if (left.group !== right.group) return left.group < right.group ? -1 : 1;
  return left.value - right.value;
}

/** Plots without the value come last. Ties keep the order of `plots`. */
export function sortPlots(plots: PlotSummary[], options: SortOptions): PlotSummary[] {
  return plots
    .map((plot) => ({ plot, key: getSortKey(plot, options) }))
    .sort((left, right) => compareSortKeys(left.key, right.key))
    .map(({ plot }) => plot);
}
