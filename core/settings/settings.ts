import { z } from 'zod';

export const LANGUAGES = ['th', 'en', 'zh-Hans', 'zh-Hant', 'ru', 'ja', 'ko'] as const;
export const CALENDARS = ['buddhist', 'gregorian'] as const;
export const UNIT_SYSTEMS = [
  'thai',
  'metric',
  'imperial',
  'tsubo',
  'pyeong',
  'ping',
  'mu',
  'sotka',
] as const;
export const SORT_ORDERS = ['newest', 'rating', 'price', 'pricePerArea', 'distance'] as const;

export type Language = (typeof LANGUAGES)[number];
export type Calendar = (typeof CALENDARS)[number];
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];
export type SortOrder = (typeof SORT_ORDERS)[number];

/** An ISO 4217 code. */
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

export const settingsSchema = z.object({
  language: z.enum(LANGUAGES),
  /** An ISO 3166-1 alpha-2 code. */
  region: z.string().regex(/^[A-Z]{2}$/),
  currency: currencySchema,
  unitSystem: z.enum(UNIT_SYSTEMS),
  calendar: z.enum(CALENDARS),
  sortOrder: z.enum(SORT_ORDERS),
  lastBackupAt: z.iso.datetime().nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;
