import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { DeletedRecordView } from './DeletedRecordView';
import { ErrorView } from './ErrorView';
import { PendingView } from './PendingView';

interface QueryFallbackProps {
  query: UseQueryResult;
  blockHeights: number[];
}

/** The content of a screen whose query has no record: loading, failed or deleted. */
export function QueryFallback({ query, blockHeights }: QueryFallbackProps): ReactElement {
  if (query.isPending) return <PendingView blockHeights={blockHeights} />;
  if (query.isError) return <ErrorView onRetry={query.refetch} />;
  return <DeletedRecordView />;
}
