const OPENABLE_PROTOCOLS = ['http:', 'https:', 'geo:'];

/** Any other scheme could start a call, a payment or an action in another app. */
export function canOpenUrl(url: string): boolean {
  return OPENABLE_PROTOCOLS.includes(URL.parse(url)?.protocol ?? '');
}
