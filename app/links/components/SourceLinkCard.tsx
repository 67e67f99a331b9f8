import type { FC } from 'react';

import type { PlotDetail } from '@/core/plots/plot';

interface SourceLinkCardProps {
  plot: PlotDetail;
}

export const SourceLinkCard: FC<SourceLinkCardProps> = () => null;
