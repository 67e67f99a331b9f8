import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { PlotSummary } from '@/core/plots/plot';
import { searchPlots } from '@/core/plots/searchPlots';

/** Returns the plots that match `searchText`. The index loads on the first keystroke. */
export function usePlotSearch(plots: PlotSummary[], searchText: string): PlotSummary[] {
  const { plotService } = useServices();
  const isSearching = searchText.trim() !== '';
  const { data: searchIndex } = useQuery({
    queryKey: ['searchIndex'],
    queryFn: plotService.loadSearchIndex,
    enabled: isSearching,
    subscribed: useIsFocused(),
    throwOnError: true,
  });

  return useMemo(
    () => (isSearching && searchIndex ? searchPlots(plots, searchIndex, searchText) : plots),
    [isSearching, plots, searchIndex, searchText],
  );
}
