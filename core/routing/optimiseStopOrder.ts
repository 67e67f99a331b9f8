import { createLocalSearch } from './createLocalSearch';
import { createSeededRandom } from './createSeededRandom';
import { getPathDurationS } from './getPathDurationS';

/** A count and a fixed seed, not a time limit, so that every phone finds the same order. */
const RESTART_COUNT = 350;
const RANDOM_SEED = 1;

/**
 * Finds a short open path through every index of `durationsS[from][to]`, starting at index 0.
 * Iterated local search: each restart perturbs the best order so far and improves it again.
 */
export function optimiseStopOrder(durationsS: number[][]): number[] {
  let bestOrder = [...durationsS.keys()];
  if (bestOrder.length <= 2) return bestOrder;

  const improveOrder = createLocalSearch(durationsS);
  const getRandomNumber = createSeededRandom(RANDOM_SEED);
  let bestDurationS = getPathDurationS(durationsS, bestOrder);

  for (let restartIndex = 0; restartIndex < RESTART_COUNT; restartIndex++) {
    const order = improveOrder(perturbOrder(bestOrder, getRandomNumber));
    const durationS = getPathDurationS(durationsS, order);
    if (durationS < bestDurationS) {
      bestOrder = order;
      bestDurationS = durationS;
    }
  }
  return bestOrder;
}

/** Uses reversals because the local search has no such move and cannot simply undo them. */
function perturbOrder(order: number[], getRandomNumber: () => number): number[] {
  return reverseRandomSegment(reverseRandomSegment(order, getRandomNumber), getRandomNumber);
}

function reverseRandomSegment(order: number[], getRandomNumber: () => number): number[] {
  const getStopPosition = () => 1 + Math.floor(getRandomNumber() * (order.length - 1));
  const positions = [getStopPosition(), getStopPosition()];
  const start = Math.min(...positions);
  const end = Math.max(...positions) + 1;
  return order.slice(0, start).concat(order.slice(start, end).reverse(), order.slice(end));
}
