/** Matches the suffix of a service's national domains: `com`, `ru`, `co.th`, `com.tr`. */
export const DOMAIN_SUFFIX = String.raw`(com?\.[a-z]{2}|com|[a-z]{2})`;

export function isWebUrl(url: URL): boolean {
  return url.protocol === 'https:' || url.protocol === 'http:';
}

/** Returns host, path and query without `www.`, such as `google.com/maps?q=a`. */
export function getWebAddress(url: URL): string {
  return isWebUrl(url) ? url.hostname.replace(/^www\.|\.$/g, '') + url.pathname + url.search : '';
}

/** Returns the first non-empty value among the query parameters `names`, or an empty string. */
export function getParameter(url: URL, ...names: string[]): string {
  // `google.navigation:q=…` has its query in place of a path.
  const parameters = url.search ? url.searchParams : new URLSearchParams(url.pathname);
  return names.map((name) => parameters.get(name)?.trim()).find(Boolean) ?? '';
}

/** Returns the decoded segments after the leading slash, including empty ones. */
export function getPathSegments(url: URL): string[] {
  return url.pathname.split('/').slice(1).map(decodeComponent);
}

export function getSegmentAfter(segments: string[], name: string): string | undefined {
  return segments.includes(name) ? segments[segments.indexOf(name) + 1] : undefined;
}

/** Decodes `+` and percent-encoding. Unlike `decodeURIComponent`, it accepts malformed input. */
export function decodeComponent(component: string): string {
  return new URLSearchParams(`value=${component.replaceAll('&', '%26')}`).get('value') ?? '';
}

export function getLastItem(list: string, separator: string | RegExp): string {
  return list.split(separator).at(-1) ?? '';
}
