import { MAX_STOP_COUNT } from '@/core/plans/plan';

import { buildPlanTables } from './buildPlanTables';
import { buildSeed } from './buildSeed';
import { generatePlots } from './generatePlots';
import { createSamplePlanTables } from './samplePlans';
import { createSamplePlots } from './samplePlots';
import type { Seed } from './seed';

export function createSampleSeed(): Seed {
  return buildSeed(createSamplePlots(), createSamplePlanTables());
}

/** Generated plots, and one plan whose stops are the oldest of them. */
export function createGeneratedSeed(plotCount: number, photosPerPlot: number): Seed {
  const plots = generatePlots(plotCount, photosPerPlot);
  const plotIds = plots.slice(0, MAX_STOP_COUNT).map((_plot, index) => `plot-${index + 1}`);
  return buildSeed(plots, buildPlanTables([{ name: 'Chiang Mai tour', plotIds }]));
}

/** `hasSharedFiles` is false on a phone, where each generated photo takes its own disk space. */
export function createNamedSeed(
  seedName: string | undefined,
  hasSharedFiles: boolean,
): Seed | null {
  const photosPerPlot = hasSharedFiles ? 10 : 1;
  switch (seedName) {
    case 'empty':
      return buildSeed([]);
    case 'sample':
      return createSampleSeed();
    case 'heavy':
      return createGeneratedSeed(200, photosPerPlot);
    case 'large':
      return createGeneratedSeed(2000, photosPerPlot);
    default:
      return null;
  }
}
