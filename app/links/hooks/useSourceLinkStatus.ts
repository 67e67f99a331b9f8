import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDependencies } from '@/context/DependenciesContext';
import { useServices } from '@/context/ServicesContext';
import type { ShortLinkStatus } from '@/core/links/linkState';
import type { Plot } from '@/core/plots/plot';
import { useAction } from '@/hooks/useAction';
import { useObservable } from '@/hooks/useObservable';

interface SourceLinkStatus {
  /** Null when the plot does not wait for a location from its link. */
  status: ShortLinkStatus | 'unresolvable' | null;
  /** Consents to the request, or retries it. */
  requestLink: () => void;
}

/** Resolves the plot's pending link when its screen opens and on reconnection. */
export function useSourceLinkStatus({ id: plotId, linkStatus }: Plot): SourceLinkStatus {
  const { linkService } = useServices();
  const isOnline = useObservable(useDependencies().isOnline);
  const consentAction = useAction(() => linkService.grantConsent(plotId));
  const { mutate: resolveLink, isError } = useMutation({
    mutationFn: linkService.resolvePendingLink,
  });

  useEffect(() => {
    if (linkStatus === 'pending' && isOnline) resolveLink(plotId);
  }, [isOnline, linkStatus, plotId, resolveLink]);

  if (linkStatus !== 'pending') return { status: linkStatus, requestLink: consentAction.run };
  const onlineStatus = isError ? 'failed' : 'resolving';
  return { status: isOnline ? onlineStatus : 'offline', requestLink: () => resolveLink(plotId) };
}
