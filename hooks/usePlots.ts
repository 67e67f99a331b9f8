import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import type { PlotSummary } from '@/core/plots/plot';

/** Every plot, newest first. A covered screen does not reload it, so saving one plot stays fast. */
export function usePlots(): UseQueryResult<PlotSummary[]> {
  const { plotService } = useServices();
  return useQuery({
    queryKey: ['plots'],
    queryFn: plotService.listPlots,
    subscribed: useIsFocused(),
  });
}
