const SPACED_SCRIPT_LETTER = /[a-zа-яё]/;

/**
 * Returns the source of a regular expression that matches the longest of the lower-case `terms`.
 * Latin and Cyrillic terms match whole words only. Other scripts have no word boundaries.
 */
export function createAlternation(terms: Iterable<string>): string {
  const longestFirst = [...terms].sort((first, second) => second.length - first.length);
  return `(?:${longestFirst.map(createTermPattern).join('|')})`;
}

function createTermPattern(term: string): string {
  const letter = SPACED_SCRIPT_LETTER.source;
  const startBoundary = SPACED_SCRIPT_LETTER.test(term.charAt(0)) ? `(?<!${letter})` : '';
  const endBoundary = SPACED_SCRIPT_LETTER.test(term.slice(-1)) ? `(?!${letter})` : '';
  return startBoundary + term.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&') + endBoundary;
}
