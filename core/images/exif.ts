import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import { type Coordinates, coordinatesSchema } from '@/core/geo/coordinates';

type ExifTags = Record<string, unknown>;

/** Android reports signed degrees. iOS reports absolute degrees and a hemisphere. */
function applyHemisphere(degrees: number, hemisphere: unknown): number {
  return hemisphere === 'S' || hemisphere === 'W' ? -Math.abs(degrees) : degrees;
}

export function readExifCoordinates(tags: ExifTags): Coordinates | null {
  const { data } = coordinatesSchema.safeParse({ lat: tags.GPSLatitude, lng: tags.GPSLongitude });
  // Android's picker redacts the position to 0, 0.
  if (!data || (data.lat === 0 && data.lng === 0)) return null;
  return {
    lat: applyHemisphere(data.lat, tags.GPSLatitudeRef),
    lng: applyHemisphere(data.lng, tags.GPSLongitudeRef),
  };
}

/** `DateTimeOriginal` is `YYYY:MM:DD HH:MM:SS` without a zone, and is read as local time. */
export function readExifDate(tags: ExifTags): Date | null {
  if (typeof tags.DateTimeOriginal !== 'string') return null;
  const date = parseISO(tags.DateTimeOriginal.replace(/^(\d{4}):(\d{2}):/, '$1-$2-'));
  return isValid(date) ? date : null;
}
