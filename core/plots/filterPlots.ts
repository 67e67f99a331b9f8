import type { PlotSummary } from './plot';

/** `current` is every plot that is not archived. */
export type StatusFilter = 'current' | 'draft' | 'archived';

export function filterPlots(plots: PlotSummary[], filter: StatusFilter): PlotSummary[] {
  return plots.filter(({ status }) =>
    filter === 'current' ? status !== 'archived' : status === filter,
  );
}
