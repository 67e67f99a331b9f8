/** Returns a regular expression that matches any of `alternatives`. */
export function joinRegexes(alternatives: RegExp[], flags?: string): RegExp {
  return new RegExp(alternatives.map((alternative) => alternative.source).join('|'), flags);
}
