import { MutationCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useState } from 'react';

/** Queries read local data, which only a mutation changes, so they never expire or pause offline. */
function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      async onSettled() {
        // Invalidation alone does not restart a first fetch, which may have read the older rows.
        await queryClient.cancelQueries();
        await queryClient.invalidateQueries();
      },
    }),
  });
  return queryClient;
}

export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
