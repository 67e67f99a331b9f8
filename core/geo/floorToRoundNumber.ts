/** Returns the largest of …, 0.5, 1, 2, 5, 10, 20, … that is at most the positive `limit`. */
export function floorToRoundNumber(limit: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(limit));
  return magnitude * ([5, 2].find((digit) => digit * magnitude <= limit) ?? 1);
}
