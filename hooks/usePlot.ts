import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import type { PlotDetail } from '@/core/plots/plot';

/** `data` is null when the plot has been deleted. */
export function usePlot(plotId: string): UseQueryResult<PlotDetail | null> {
  const { plotService } = useServices();
  return useQuery({ queryKey: ['plot', plotId], queryFn: () => plotService.getPlotDetail(plotId) });
}
