import { z } from 'zod';

import {
  deedScanSchema,
  IMAGE_DIRECTORIES,
  type ImageKind,
  photoSchema,
} from '@/core/images/image';
import { planSchema, planStopSchema } from '@/core/plans/plan';
import { plotSchema } from '@/core/plots/plot';
import { visitSchema } from '@/core/visits/visit';

const ID_PATTERN = '[\\w-]{1,100}';
const idSchema = z.string().regex(new RegExp(`^${ID_PATTERN}$`));

function createFilePathSchema(kind: ImageKind): z.ZodString {
  return z.string().regex(new RegExp(`^${IMAGE_DIRECTORIES[kind]}/${ID_PATTERN}\\.jpg$`));
}

export const diaryRecordsSchema = z.object({
  plots: z.array(plotSchema.extend({ id: idSchema })),
  visits: z.array(visitSchema.extend({ id: idSchema })),
  photos: z.array(photoSchema.extend({ id: idSchema, filePath: createFilePathSchema('photo') })),
  deedScans: z.array(
    deedScanSchema.extend({ id: idSchema, filePath: createFilePathSchema('deedScan') }),
  ),
  plans: z.array(planSchema.extend({ id: idSchema })),
  planStops: z.array(planStopSchema.extend({ id: idSchema })),
});

/** Each list is in insertion order. */
export type DiaryRecords = z.infer<typeof diaryRecordsSchema>;
export type RecordCounts = Record<Exclude<keyof DiaryRecords, 'planStops'>, number>;

export function countRecords(records: DiaryRecords): RecordCounts {
  return {
    plots: records.plots.length,
    visits: records.visits.length,
    photos: records.photos.length,
    deedScans: records.deedScans.length,
    plans: records.plans.length,
  };
}

export function listImagePaths({ photos, deedScans }: DiaryRecords): string[] {
  return [...photos, ...deedScans].map((image) => image.filePath);
}

export function collectIds(records: { id: string }[]): Set<string> {
  return new Set(records.map((record) => record.id));
}
