import { z } from 'zod';

import {
  type Coordinates,
  coordinatesSchema,
  getCoordinates,
  latitudeSchema,
  longitudeSchema,
} from '@/core/geo/coordinates';
import type { DeedScan, Photo } from '@/core/images/image';
import { currencySchema, UNIT_SYSTEMS } from '@/core/settings/settings';
import type { Visit } from '@/core/visits/visit';

export const ASPECTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW', 'flat'] as const;
export const SLOPES = ['flat', 'gentle', 'moderate', 'steep'] as const;
export const SOILS = ['loam', 'clay', 'sand', 'laterite', 'rocky', 'other'] as const;
/** Thai land title documents. */
export const DOCUMENT_TYPES = [
  'chanote',
  'norSor3Gor',
  'norSor3',
  'sorKor1',
  'sorPorKor401',
  'porBorTor5',
] as const;

/** The normalised entry: one number for each entry unit of `unitSystem`. */
const areaEntrySchema = z.object({
  unitSystem: z.enum(UNIT_SYSTEMS),
  parts: z.array(z.number().nonnegative()),
});

export const plotSchema = z.object({
  id: z.string().min(1),
  status: z.enum(['draft', 'active', 'archived']),
  name: z.string().nullable(),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  /** Null unless the position is a location fix. */
  accuracyM: z.number().nonnegative().nullable(),
  sourceLink: z.string().nullable(),
  /**
   * Why `sourceLink` has not produced a position. `pending` is retried automatically,
   * `needsConsent` is requested only on the user's tap, and `unresolvable` is final.
   */
  linkStatus: z.enum(['pending', 'needsConsent', 'unresolvable']).nullable(),
  placeLabel: z.string().nullable(),
  areaSqM: z.number().positive().nullable(),
  areaEntry: areaEntrySchema.nullable(),
  /** The total asking price, in `currency`. */
  price: z.number().nonnegative().nullable(),
  currency: currencySchema,
  aspect: z.enum(ASPECTS).nullable(),
  slope: z.enum(SLOPES).nullable(),
  soil: z.enum(SOILS).nullable(),
  soilNote: z.string().nullable(),
  documentType: z.enum(DOCUMENT_TYPES).nullable(),
  contactName: z.string().nullable(),
  contactPhone: z.string().nullable(),
  notes: z.string().nullable(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export const plotLocationSchema = coordinatesSchema.extend({
  accuracyM: plotSchema.shape.accuracyM,
});

export type PlotLocation = z.infer<typeof plotLocationSchema>;
export type Plot = z.infer<typeof plotSchema>;
export type AreaEntry = z.infer<typeof areaEntrySchema>;

/** The fields to write. An absent field keeps its stored value. */
export type PlotChanges = Partial<Omit<Plot, 'id' | 'createdAt' | 'updatedAt'>>;

/** What a list row, a map pin or a plan stop shows of a plot. */
export interface PlotSummary extends Pick<
  Plot,
  'id' | 'status' | 'name' | 'lat' | 'lng' | 'areaSqM' | 'price' | 'currency' | 'createdAt'
> {
  /** The mean of the rated visits, rounded to one decimal place. */
  averageRating: number | null;
  visitCount: number;
  thumbnailPath: string | null;
}

export interface PlotDetail extends Plot, PlotSummary {
  /** Newest first. */
  visits: Visit[];
  /** The plot's own photos and those of its visits, in the order they were added. */
  photos: Photo[];
  /** In page order. */
  deedScans: DeedScan[];
}

type RequiredPlotFields = Pick<Plot, 'id' | 'status' | 'currency' | 'createdAt'>;

/** Returns a plot in which every field that `fields` omits is null. */
export function createPlot(fields: RequiredPlotFields & PlotChanges): Plot {
  return {
    name: null,
    lat: null,
    lng: null,
    accuracyM: null,
    sourceLink: null,
    linkStatus: null,
    placeLabel: null,
    areaSqM: null,
    areaEntry: null,
    price: null,
    aspect: null,
    slope: null,
    soil: null,
    soilNote: null,
    documentType: null,
    contactName: null,
    contactPhone: null,
    notes: null,
    updatedAt: fields.createdAt,
    ...fields,
  };
}

export function getPlotLocation(plot: Plot): PlotLocation | null {
  const coordinates = getCoordinates(plot);
  return coordinates && { ...coordinates, accuracyM: plot.accuracyM };
}

/** A manual pin has no accuracy. */
export function getPinLocation({ lat, lng }: Coordinates): PlotLocation {
  return { lat, lng, accuracyM: null };
}

/** A manual pin also ends the resolution of the source link. */
export function getPinChanges(pin: Coordinates): PlotChanges {
  return { ...getPinLocation(pin), linkStatus: null };
}
