import type { DeedScan, ImportedImage } from '@/core/images/image';
import type { Plot } from '@/core/plots/plot';
import type { Visit } from '@/core/visits/visit';

const SAMPLE_PHOTO_NAMES = [
  'paddy1',
  'meadow1',
  'orchard1',
  'laterite1',
  'paddy2',
  'meadow2',
  'orchard2',
  'laterite2',
  'paddy3',
  'meadow3',
  'orchard3',
  'laterite3',
] as const;

export type SampleImageName = (typeof SAMPLE_PHOTO_NAMES)[number] | 'deedPage1' | 'deedPage2';

export interface Seed {
  /** The rows of each table, with parent tables first. */
  tables: Record<string, object[]> & {
    plots: Plot[];
    visits: Visit[];
    photos: (ImportedImage & { plotId: string; visitId: string | null })[];
    deedScans: DeedScan[];
  };
  /** The sample image of each file path. */
  files: Map<string, SampleImageName>;
}

/** Cycles through the sample landscapes. */
export function getSamplePhotoName(photoIndex: number): SampleImageName {
  return SAMPLE_PHOTO_NAMES[photoIndex % SAMPLE_PHOTO_NAMES.length]!;
}
