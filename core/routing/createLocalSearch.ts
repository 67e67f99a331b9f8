/** Smaller gains are floating-point error, and accepting them could loop forever. */
const MIN_GAIN_S = 1e-6;

/**
 * Returns a function that shortens an open path from index 0 by exchanging adjacent segments
 * (3-opt without reversal) until no exchange helps. No segment changes direction, so the gains are
 * exact for asymmetric durations.
 */
export function createLocalSearch(durationsS: number[][]): (order: number[]) => number[] {
  // With a free return to index 0, the shortest closed tour is the shortest open path.
  const costsS = durationsS.map((row) => [0, ...row.slice(1)]);
  const nearestNodes = costsS.map((row, node) =>
    [...row.keys()].filter((other) => other !== node).sort((a, b) => row[a]! - row[b]!),
  );

  /**
   * Turns `head, first…, second…, rest…` into a shorter `head, second…, first…, rest…`, or returns
   * null. Every improving exchange has a rotation in which each partial gain is positive (the
   * Lin-Kernighan criterion), so both loops end at the first neighbour that gains nothing.
   */
  function exchangeLeadingSegments(tour: number[]): number[] | null {
    const head = tour[0]!;
    const firstStart = tour[1]!;
    const headCostsS = costsS[head]!;

    for (const secondStart of nearestNodes[head]!) {
      const headGainS = headCostsS[firstStart]! - headCostsS[secondStart]!;
      if (headGainS <= 0) break;
      const secondPosition = tour.indexOf(secondStart);
      const firstEnd = tour[secondPosition - 1]!;
      const firstEndCostsS = costsS[firstEnd]!;

      for (const restStart of nearestNodes[firstEnd]!) {
        const partialGainS = headGainS + firstEndCostsS[secondStart]! - firstEndCostsS[restStart]!;
        if (partialGainS <= 0) break;
        const restPosition = restStart === head ? tour.length : tour.indexOf(restStart);
        if (restPosition <= secondPosition) continue;

        const secondEndCostsS = costsS[tour[restPosition - 1]!]!;
        const gainS = partialGainS + secondEndCostsS[restStart]! - secondEndCostsS[firstStart]!;
        if (gainS > MIN_GAIN_S) {
          return [head].concat(
            tour.slice(secondPosition, restPosition),
            tour.slice(1, secondPosition),
            tour.slice(restPosition),
          );
        }
      }
    }
    return null;
  }

  return function improveOrder(order) {
    let tour = [...order];
    let rotationsWithoutGain = 0;
    while (rotationsWithoutGain < tour.length) {
      const shorterTour = exchangeLeadingSegments(tour);
      if (shorterTour) {
        tour = shorterTour;
        rotationsWithoutGain = 0;
      } else {
        tour.push(tour.shift()!);
        rotationsWithoutGain++;
      }
    }
    const originPosition = tour.indexOf(0);
    return tour.slice(originPosition).concat(tour.slice(0, originPosition));
  };
}
