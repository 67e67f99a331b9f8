import { calculateTotalPrice } from '@/core/area/areaUnits';

import { type ListingUnit, SQ_M_PER_LISTING_UNIT } from './areaUnitTerms';
import type { Area } from './findPlotAreas';
import type { PriceCandidate } from './findPriceCandidates';

/** A stated total may be the unit price × area with a discount, or rounded up. */
const MIN_TOTAL_RATIO = 0.75;
const MAX_TOTAL_RATIO = 1.05;

/** Returns the total price, or `null` unless all `candidates` agree on one. */
export function selectPrice(candidates: PriceCandidate[], areas: Area[]): number | null {
  if (!candidates.some((candidate) => candidate.isAskingPrice)) return null;

  const areasByUnit = new Map<ListingUnit | undefined, Area>(
    areas.map((area) => [area.unit, area]),
  );
  const statedTotals = new Set<number>();
  const calculatedTotals = new Set<number>();
  for (const { value, perUnit } of candidates) {
    if (!value) return null;
    // In "990㎡(300평)", a price per pyeong applies to exactly 300 pyeong.
    const areaSqM = (areasByUnit.get(perUnit) ?? areas[0])?.areaSqM;
    if (!perUnit) {
      statedTotals.add(value);
    } else if (areaSqM) {
      const pricePerSqM = value / SQ_M_PER_LISTING_UNIT[perUnit];
      calculatedTotals.add(calculateTotalPrice(pricePerSqM, areaSqM, 'squareMetre'));
    }
  }

  const [total, ...otherTotals] = statedTotals.size > 0 ? statedTotals : calculatedTotals;
  if (total === undefined || otherTotals.length > 0) return null;

  const ratios = [...calculatedTotals].map((calculatedTotal) => total / calculatedTotal);
  return ratios.every((ratio) => ratio >= MIN_TOTAL_RATIO && ratio <= MAX_TOTAL_RATIO)
    ? total
    : null;
}
