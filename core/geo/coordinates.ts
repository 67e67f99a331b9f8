import { z } from 'zod';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const coordinatesSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });

/** A WGS 84 position in decimal degrees. */
export type Coordinates = z.infer<typeof coordinatesSchema>;

export interface NullableCoordinates {
  lat: number | null;
  lng: number | null;
}

/** Returns the position of a plot or photo, or null when it has none. */
export function getCoordinates({ lat, lng }: NullableCoordinates): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** Uses a decimal point in every language, so that any map app accepts the text. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
