import { useFocusEffect } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { StorageUsage } from '@/services/diskService';

/** Scans when the screen gains the focus, and after each write that ends while it has the focus. */
export function useStorageUsage(): UseQueryResult<StorageUsage> {
  const { diskService } = useServices();
  const mutationCache = useQueryClient().getMutationCache();
  const query = useQuery({
    queryKey: ['storageUsage'],
    queryFn: diskService.getStorageUsage,
    // Every mutation waits for the enabled queries to reload, and this one lists every image file.
    enabled: false,
  });
  const { refetch } = query;

  useFocusEffect(
    useCallback(() => {
      void refetch();
      return mutationCache.subscribe((event) => {
        if (event.type === 'updated' && event.mutation.state.status !== 'pending') void refetch();
      });
    }, [mutationCache, refetch]),
  );

  return query;
}
