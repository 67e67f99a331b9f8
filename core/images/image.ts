import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from '@/core/geo/coordinates';

export type ImageKind = 'photo' | 'deedScan';
export type ImageSource = 'camera' | 'library';

export const IMAGE_DIRECTORIES: Record<ImageKind, string> = { photo: 'photos', deedScan: 'deeds' };

const imageFileSchema = z.object({
  id: z.string().min(1),
  /** Relative to the sandbox, whose absolute path changes when iOS updates the app. */
  filePath: z.string().min(1),
});

const importedImageSchema = imageFileSchema.extend({
  width: z.int().positive(),
  height: z.int().positive(),
  takenAt: z.iso.datetime(),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
});

export const photoSchema = importedImageSchema.extend({
  plotId: z.string().min(1),
  ownerType: z.enum(['plot', 'visit']),
  ownerId: z.string().min(1),
});

export const deedScanSchema = imageFileSchema.extend({
  plotId: z.string().min(1),
  pageNo: z.int().positive(),
  addedAt: z.iso.datetime(),
});

export type ImageFile = z.infer<typeof imageFileSchema>;
/** A downscaled JPEG in the sandbox that no photo or deed scan row references yet. */
export type ImportedImage = z.infer<typeof importedImageSchema>;
export type Photo = z.infer<typeof photoSchema>;
export type DeedScan = z.infer<typeof deedScanSchema>;

export function getImageFilePath(kind: ImageKind, imageId: string): string {
  return `${IMAGE_DIRECTORIES[kind]}/${imageId}.jpg`;
}
