import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import type { PlotDetail } from '@/core/plots/plot';

/** The plots in the order of `plotIds`, without those that have been deleted. */
export function useComparedPlots(plotIds: string[]): UseQueryResult<PlotDetail[]> {
  const { plotService } = useServices();
  return useQuery({
    queryKey: ['comparedPlots', plotIds],
    async queryFn() {
      const plots = await Promise.all(plotIds.map((plotId) => plotService.getPlotDetail(plotId)));
      return plots.filter((plot) => plot !== null);
    },
  });
}
