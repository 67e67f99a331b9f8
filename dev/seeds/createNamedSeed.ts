import { buildSeed } from './buildSeed';
import { generatePlots } from './generatePlots';
import { createSamplePlanTables } from './samplePlans';
import { createSamplePlots } from './samplePlots';
import type { Seed } from './seed';

export function createSampleSeed(): Seed {
  return buildSeed(createSamplePlots(), createSamplePlanTables());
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
      return buildSeed(generatePlots(200, photosPerPlot));
    case 'large':
      return buildSeed(generatePlots(2000, photosPerPlot));
    default:
      return null;
  }
}
