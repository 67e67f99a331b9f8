/** Sums the legs of an open path. `order` holds indexes into `durationsS`, in visiting order. */
export function getPathDurationS(durationsS: number[][], order: number[]): number {
  let durationS = 0;
  for (let position = 1; position < order.length; position++) {
    durationS += durationsS[order[position - 1]!]![order[position]!]!;
  }
  return durationS;
}
