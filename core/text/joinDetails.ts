/** Joins independent facts for one line, such as "3.2 km · 2 visits", and skips the absent ones. */
export function joinDetails(details: (string | null | false)[], separator = ' · '): string {
  return details.filter(Boolean).join(separator);
}
