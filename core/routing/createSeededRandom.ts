const MODULUS = 2 ** 32;
const MULTIPLIER = 1_664_525;
const INCREMENT = 1_013_904_223;

/** A linear congruential generator: like `Math.random`, but equal seeds give equal sequences. */
export function createSeededRandom(seed: number): () => number {
  let state = seed;
  return function getRandomNumber() {
    state = (Math.imul(state, MULTIPLIER) + INCREMENT) >>> 0;
    return state / MODULUS;
  };
}
