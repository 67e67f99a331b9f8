import type { DeviceLocale } from '@/core/dependencies/system';

/** Converts a BCP 47 tag such as `th-TH` or `zh-Hant-TW`. */
export function parseDeviceLocale(languageTag: string): DeviceLocale {
  return { languageTags: [languageTag], regionCode: /-([A-Z]{2})$/.exec(languageTag)?.[1] ?? null };
}
