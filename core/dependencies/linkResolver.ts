export interface LinkResolver {
  /** Follows the redirects of a short link and returns the final URL. */
  resolve: (url: string) => Promise<string>;
}
