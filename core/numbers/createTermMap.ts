/** Builds a lookup table from rows of `|`-separated synonyms and their common value. */
export function createTermMap<Value>(rows: [terms: string, value: Value][]): Map<string, Value> {
  return new Map(rows.flatMap(([terms, value]) => terms.split('|').map((term) => [term, value])));
}
