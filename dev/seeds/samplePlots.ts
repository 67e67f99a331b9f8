import { subDays } from 'date-fns/subDays';

import { getLocalDateTime } from '@/core/calendar/localDate';

import type { PlotOutline, VisitOutline } from './buildSeed';
import samplePlots from './samplePlots.json';

/** The dates are relative, so that the sample diary is always a recent one. */
type SamplePlot = Omit<PlotOutline, 'visits'> & {
  ageDays: number;
  visits: (VisitOutline & { ageDays: number })[];
};

export function createSamplePlots(): PlotOutline[] {
  const now = new Date();
  return (samplePlots as SamplePlot[]).map(({ ageDays, visits, ...plot }) => ({
    ...plot,
    createdAt: subDays(now, ageDays).toISOString(),
    visits: visits.map(({ ageDays: visitAgeDays, ...visit }) => ({
      ...visit,
      visitedAt: getLocalDateTime(subDays(now, visitAgeDays)),
    })),
  }));
}
