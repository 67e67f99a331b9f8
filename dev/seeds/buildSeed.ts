import { getImageFilePath } from '@/core/images/image';
import { createPlot, type Plot } from '@/core/plots/plot';
import type { Visit } from '@/core/visits/visit';

import type { SampleImageName, Seed } from './seed';

const DEFAULT_CREATED_AT = '2025-03-01T03:00:00.000Z';
const SAMPLE_PHOTO_FIELDS = { width: 1200, height: 900, lat: null, lng: null };
const EMPTY_VISIT_FIELDS = { rating: null, weather: null, weatherNote: null, thoughts: null };

export interface VisitOutline extends Partial<Visit> {
  photos?: SampleImageName[];
}

/** A plot with its children. Every omitted field gets a default. */
export interface PlotOutline extends Partial<Plot> {
  photos?: SampleImageName[];
  deedScans?: SampleImageName[];
  visits?: VisitOutline[];
}

function addPhotos(
  seed: Seed,
  plot: Plot,
  visitId: string | null,
  imageNames: SampleImageName[],
): void {
  imageNames.forEach((imageName, index) => {
    const id = `${visitId ?? plot.id}-photo-${index + 1}`;
    const filePath = getImageFilePath('photo', id);
    seed.tables.photos.push({
      ...SAMPLE_PHOTO_FIELDS,
      id,
      plotId: plot.id,
      visitId,
      filePath,
      takenAt: plot.createdAt,
    });
    seed.files.set(filePath, imageName);
  });
}

function addDeedScans(seed: Seed, plot: Plot, imageNames: SampleImageName[]): void {
  imageNames.forEach((imageName, index) => {
    const id = `${plot.id}-page-${index + 1}`;
    const filePath = getImageFilePath('deedScan', id);
    seed.tables.deedScans.push({
      id,
      plotId: plot.id,
      filePath,
      pageNo: index + 1,
      addedAt: plot.createdAt,
    });
    seed.files.set(filePath, imageName);
  });
}

function addVisits(seed: Seed, plot: Plot, outlines: VisitOutline[]): void {
  const { id: plotId, createdAt } = plot;
  outlines.forEach(({ photos = [], ...fields }, index) => {
    const id = `${plotId}-visit-${index + 1}`;
    const visit = { ...EMPTY_VISIT_FIELDS, id, plotId, visitedAt: createdAt, createdAt, ...fields };
    seed.tables.visits.push(visit);
    addPhotos(seed, plot, visit.id, photos);
  });
}

/** The default IDs are `plot-1`, `plot-1-visit-1`, `plot-1-visit-1-photo-1` and `plot-1-page-1`. */
export function buildSeed(
  outlines: PlotOutline[],
  childTables: Record<string, object[]> = {},
): Seed {
  const seed: Seed = {
    tables: { plots: [], visits: [], photos: [], deedScans: [], ...childTables },
    files: new Map(),
  };
  outlines.forEach(({ photos = [], deedScans = [], visits = [], ...fields }, index) => {
    const plot = createPlot({
      id: `plot-${index + 1}`,
      status: 'active',
      currency: 'THB',
      createdAt: DEFAULT_CREATED_AT,
      ...fields,
    });
    seed.tables.plots.push(plot);
    addVisits(seed, plot, visits);
    addPhotos(seed, plot, null, photos);
    addDeedScans(seed, plot, deedScans);
  });
  return seed;
}
