import type { FC } from 'react';

import type { PlotDetail } from '@/core/plots/plot';

interface PlotPlansSectionProps {
  plot: PlotDetail;
}

export const PlotPlansSection: FC<PlotPlansSectionProps> = () => null;
