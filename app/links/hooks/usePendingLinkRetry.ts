import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDependencies } from '@/context/DependenciesContext';
import { useServices } from '@/context/ServicesContext';
import { useObservable } from '@/hooks/useObservable';
import { useQueryCacheValue } from '@/hooks/useQueryCacheValue';

/** Lets the first screen draw its data before any request starts. */
const RETRY_DELAY_MS = 300;

function useHasLoadedFirstScreen(): boolean {
  return useQueryCacheValue((queryCache) =>
    queryCache.getAll().some(({ state }) => state.status === 'success'),
  );
}

/** Resolves the pending links after launch, on reconnection and on return to the foreground. */
export function usePendingLinkRetry(): void {
  const dependencies = useDependencies();
  const { linkService } = useServices();
  const isOnline = useObservable(dependencies.isOnline);
  const isForeground = useObservable(dependencies.isForeground);
  const canRetry = useHasLoadedFirstScreen() && isOnline && isForeground;
  const { mutateAsync: resolveLink } = useMutation({ mutationFn: linkService.resolvePendingLink });

  useEffect(() => {
    if (!canRetry) return;

    async function resolvePendingLinks(): Promise<void> {
      for (const plotId of await linkService.listPendingPlotIds()) {
        await resolveLink(plotId).catch(ignoreRetryableError);
      }
    }

    const timer = setTimeout(() => {
      resolvePendingLinks().catch(ignoreRetryableError);
    }, RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canRetry, linkService, resolveLink]);
}

/** The link stays pending, and Plot detail reports the failure of its own attempt. */
function ignoreRetryableError(): void {}
