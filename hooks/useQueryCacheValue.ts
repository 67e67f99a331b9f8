import { notifyManager, type QueryCache, useQueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

export function useQueryCacheValue<Value>(selectValue: (queryCache: QueryCache) => Value): Value {
  const queryCache = useQueryClient().getQueryCache();
  return useSyncExternalStore(
    // `batchCalls` defers the listener, because a new query notifies the cache during a render.
    (listener) => queryCache.subscribe(notifyManager.batchCalls(listener)),
    () => selectValue(queryCache),
  );
}
