import { useEffect, useState } from 'react';

import { useDependencies } from '@/context/DependenciesContext';
import { useServices } from '@/context/ServicesContext';
import type { FinalLinkResult, LinkState, ShortLinkStatus } from '@/core/links/linkState';
import type { MapLinkResult } from '@/core/links/mapLinkResult';
import { canResolveAutomatically } from '@/core/links/shortLinks';
import { useObservable } from '@/hooks/useObservable';

export interface LinkPreview {
  link: LinkState;
  /** Consents to the request for the current short link, or retries it. */
  requestLink: () => void;
}

/**
 * Resolves `result` if it is a short link that stays unchanged for `debounceMs`. Consent, failure
 * and response are each stored with their URL, so none of them applies to another link.
 */
export function useLinkPreview(result: MapLinkResult, debounceMs: number): LinkPreview {
  const dependencies = useDependencies();
  const { linkService } = useServices();
  const isOnline = useObservable(dependencies.isOnline);
  const [consentedUrl, setConsentedUrl] = useState<string | null>(null);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const [resultsByUrl, setResultsByUrl] = useState<Record<string, FinalLinkResult>>({});

  function getStatus(url: string): ShortLinkStatus {
    if (url !== consentedUrl && !canResolveAutomatically(url)) return 'needsConsent';
    if (!isOnline) return 'offline';
    return url === failedUrl ? 'failed' : 'resolving';
  }

  function requestLink(): void {
    if (result.kind === 'shortLink') setConsentedUrl(result.url);
    setFailedUrl(null);
  }

  const link: LinkState =
    result.kind === 'shortLink'
      ? (resultsByUrl[result.url] ?? { ...result, status: getStatus(result.url) })
      : result;
  const requestUrl = link.kind === 'shortLink' && link.status === 'resolving' ? link.url : null;

  useEffect(() => {
    if (requestUrl === null) return;
    const timer = setTimeout(() => {
      linkService.resolveShortLink(requestUrl).then(
        (finalResult) => setResultsByUrl((results) => ({ ...results, [requestUrl]: finalResult })),
        () => setFailedUrl(requestUrl),
      );
    }, debounceMs);
    return () => clearTimeout(timer);
  }, [debounceMs, linkService, requestUrl]);

  // A reconnection retries a failed request.
  useEffect(() => dependencies.isOnline.subscribe(() => setFailedUrl(null)), [dependencies]);

  return { link, requestLink };
}
