const SPACED_SCRIPT_LETTER_REGEX = /[a-zа-яё]/;

/**
 * Returns the source of a regular expression that matches the longest of the lower-case `terms`.
 * Latin and Cyrillic terms match whole words only. Other scripts have no word boundaries.
 */
export function createAlternation(terms: Iterable<string>): string {
  const longestFirst = [...terms].sort((first, second) => second.length - first.length);
  // One character class spares a backtracking engine from trying every term at every index.
  const initials = [...new Set(longestFirst.map((term) => term.charAt(0)))].join('');
  return `(?:(?=[${escapeRegex(initials)}])(?:${longestFirst.map(createTermPattern).join('|')}))`;
}

function createTermPattern(term: string): string {
  const letter = SPACED_SCRIPT_LETTER_REGEX.source;
  const startBoundary = SPACED_SCRIPT_LETTER_REGEX.test(term.charAt(0)) ? `(?<!${letter})` : '';
  const endBoundary = SPACED_SCRIPT_LETTER_REGEX.test(term.slice(-1)) ? `(?!${letter})` : '';
  return startBoundary + escapeRegex(term) + endBoundary;
}

function escapeRegex(text: string): string {
  return text.replace(/[$()*+.?[\\\]^{|}-]/g, '\\$&');
}
