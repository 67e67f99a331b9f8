import type { AxiosResponse } from 'axios';

import type { LinkResolver } from '@/core/dependencies/linkResolver';
import { parseMapLink } from '@/core/links/parseMapLink';
import { unwrapUrl } from '@/core/links/unwrapUrl';

import { createHttpClient, type HttpClientOptions, type HttpFetch } from './createHttpClient';
import { getSafeRequestUrl } from './getSafeRequestUrl';
import { runWithTimeout } from './runWithTimeout';

const RESOLVE_TIMEOUT_MS = 10_000;
const MAX_HOP_COUNT = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

export function createLinkResolver({ fetch, userAgent }: HttpClientOptions): LinkResolver {
  const httpClient = createHttpClient({ fetch: createHeadersOnlyFetch(fetch), userAgent });

  async function followRedirects(shortLinkUrl: string, signal: AbortSignal): Promise<string> {
    const requestedUrls = new Set<string>();
    let bestUrl = shortLinkUrl;
    let currentUrl = URL.parse(shortLinkUrl);

    while (currentUrl) {
      const result = parseMapLink(currentUrl.href);
      if (result.kind === 'location') return currentUrl.href;
      if (result.kind === 'unparseable' && result.label) bestUrl = currentUrl.href;

      const requestUrl = getSafeRequestUrl(unwrapUrl(currentUrl));
      if (!requestUrl || requestedUrls.has(requestUrl)) break;
      if (requestedUrls.size === MAX_HOP_COUNT) break;
      requestedUrls.add(requestUrl);
      currentUrl = await requestRedirectUrl(requestUrl, signal);
    }
    return bestUrl;
  }

  /** Returns null if `url` does not redirect. Rejects if the failure is retryable. */
  async function requestRedirectUrl(url: string, signal: AbortSignal): Promise<URL | null> {
    // Some servers answer HEAD with an error, a page or a closed connection, and redirect only GET.
    const headResponse = await httpClient.head(url, { signal }).catch(() => null);
    const headRedirectUrl = headResponse && getRedirectUrl(headResponse, url);
    if (headRedirectUrl) return headRedirectUrl;

    const response = await httpClient.get(url, { signal });
    if (isRetryableStatus(response.status)) {
      throw new Error(`GET ${url} returned HTTP status ${response.status}`);
    }
    return getRedirectUrl(response, url);
  }

  return {
    resolve: (url) => runWithTimeout(RESOLVE_TIMEOUT_MS, (signal) => followRedirects(url, signal)),
  };
}

/** A link can lead to a file of any size, which expo/fetch buffers until the request is aborted. */
function createHeadersOnlyFetch(fetch: HttpFetch): HttpFetch {
  return async (url, init) => {
    const controller = new AbortController();
    init.signal?.addEventListener('abort', () => controller.abort());
    const { status, headers } = await fetch(url, { ...init, signal: controller.signal });
    controller.abort();
    return { status, headers, text: () => Promise.resolve('') };
  };
}

function getRedirectUrl({ status, headers }: AxiosResponse, requestUrl: string): URL | null {
  const location: unknown = headers.location;
  if (!REDIRECT_STATUSES.includes(status) || typeof location !== 'string') return null;
  return URL.parse(location, requestUrl);
}

function isRetryableStatus(status: number): boolean {
  return status === 408 || status === 429 || status >= 500;
}
