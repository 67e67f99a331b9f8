import type { PlotSummary } from '@/core/plots/plot';

export function useSharePlots(): (plots: PlotSummary[]) => void {
  return () => {};
}
