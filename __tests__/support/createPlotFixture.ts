import { createPlot, type PlotDetail } from '@/core/plots/plot';

/** Returns a value that is at once a `Plot`, a `PlotSummary` and a `PlotDetail`. */
export function createPlotFixture(overrides: Partial<PlotDetail> = {}): PlotDetail {
  return {
    ...createPlot({
      id: 'plot-1',
      status: 'active',
      currency: 'THB',
      createdAt: '2025-03-01T03:00:00.000Z',
    }),
    averageRating: null,
    visitCount: 0,
    thumbnailPath: null,
    visits: [],
    photos: [],
    deedScans: [],
    ...overrides,
  };
}
