import { z } from 'zod';

export const WEATHER_CONDITIONS = ['sunny', 'cloudy', 'rain', 'storm', 'hot', 'windy'] as const;
export const RATINGS = [1, 2, 3, 4, 5] as const;
export const MAX_RATING = RATINGS.length;

export type Weather = (typeof WEATHER_CONDITIONS)[number];

export const visitSchema = z.object({
  id: z.string().min(1),
  plotId: z.string().min(1),
  /**
   * Local time with its UTC offset, such as `2025-03-01T06:30:00+07:00`. The first ten characters
   * are the visit's date in every time zone.
   */
  visitedAt: z.iso.datetime({ offset: true }),
  rating: z.int().min(1).max(MAX_RATING).nullable(),
  weather: z.enum(WEATHER_CONDITIONS).nullable(),
  weatherNote: z.string().nullable(),
  thoughts: z.string().nullable(),
  createdAt: z.iso.datetime(),
});

export type Visit = z.infer<typeof visitSchema>;

/** The fields that the user edits. */
export type VisitFields = Omit<Visit, 'id' | 'plotId' | 'createdAt'>;
