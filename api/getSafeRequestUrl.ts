import { isWebUrl } from '@/core/links/urlComponents';

/** `URL` rewrites every IPv4 notation as dotted decimal, so no IP address ends in such a label. */
const DOMAIN_NAME_REGEX = /^([a-z\d-]+\.)+[a-z][a-z\d-]+$/;
const LOCAL_NAME_REGEX =
  /\.(arpa|corp|home|internal|intranet|lan|local|localdomain|localhost|private|test)$/;

/**
 * Returns the HTTPS form of `url` without credentials or fragment. Returns null unless `url` is a
 * web URL with a public domain name and the default port.
 */
export function getSafeRequestUrl(url: URL): string | null {
  const { hostname, port, pathname, search } = url;
  const isPublicHost = DOMAIN_NAME_REGEX.test(hostname) && !LOCAL_NAME_REGEX.test(hostname);
  if (!isWebUrl(url) || !isPublicHost || port !== '') return null;
  return `https://${hostname}${pathname}${search}`;
}
