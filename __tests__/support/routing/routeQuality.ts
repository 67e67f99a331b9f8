import generatedOptima from '@/__tests__/fixtures/generated-route-optima.json';
import { getPathDurationS } from '@/core/routing/getPathDurationS';
import { optimiseStopOrder } from '@/core/routing/optimiseStopOrder';

import { generateDurationMatrix } from './generateDurationMatrix';

/** Returns generated matrices with their proven optima, in the shape of `route-matrices.json`. */
export function listGeneratedInstances(kind) {
  return generatedOptima
    .filter((optimum) => optimum.kind === kind)
    .map(({ size, seed, bestKnownDurationS }) => ({
      durationsS: generateDurationMatrix(kind, size, seed),
      bestKnownDurationS,
    }));
}

export function getOptimisedDurationS({ durationsS }) {
  return getPathDurationS(durationsS, optimiseStopOrder(durationsS));
}

/** Measures how far `getDurationS(instance)` is from the optimum of each instance. */
export function measureExcess(instances, getDurationS) {
  // The absolute value exposes a result below the optimum, which means an invalid order or matrix.
  const percents = instances.map(
    (instance) => 100 * Math.abs(getDurationS(instance) / instance.bestKnownDurationS - 1),
  );
  return {
    meanPercent: percents.reduce((total, percent) => total + percent) / percents.length,
    worstPercent: Math.max(...percents),
  };
}
