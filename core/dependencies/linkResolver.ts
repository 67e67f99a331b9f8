export interface LinkResolver {
  /**
   * Follows the redirects of a short link and returns a URL for `parseMapLink`.
   *
   * A fulfilled promise is final. Its value is the first hop with coordinates. If the chain ends
   * without any (a page, a dead link, a loop, too many hops, a blocked redirect), it is the last hop
   * with a place name, or else `url` itself. Do not retry it, even if it parses as a short link.
   *
   * A rejection is retryable: no connection, a timeout, or HTTP status 408, 429 or 5xx.
   */
  resolve: (url: string) => Promise<string>;
}
