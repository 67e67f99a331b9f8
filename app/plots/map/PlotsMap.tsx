import type { FC } from 'react';

import type { Coordinates } from '@/core/geo/coordinates';
import type { PlotSummary } from '@/core/plots/plot';

interface PlotsMapProps {
  plots: PlotSummary[];
  position: Coordinates | null;
  onOpenPlot: (plotId: string) => void;
}

export const PlotsMap: FC<PlotsMapProps> = () => null;
