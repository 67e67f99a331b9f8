import type { DeviceLocale } from '@/core/dependencies/system';

import { isRegion, type Region } from './regions';
import { type Language, LANGUAGES } from './settings';

const TRADITIONAL_CHINESE_SUBTAGS = ['HANT', 'TW', 'HK', 'MO'];

/** For a phone that reports no country: its region is missing or numeric, as in `en-001`. */
const LIKELY_REGIONS: Record<Language, Region> = {
  th: 'TH',
  en: 'US',
  'zh-Hans': 'CN',
  'zh-Hant': 'TW',
  ru: 'RU',
  ja: 'JP',
  ko: 'KR',
};

/** Returns upper-case subtags without the extensions, where the "ca" of `-u-ca-…` is no region. */
function splitLanguageTag(languageTag: string): string[] {
  return languageTag
    .toUpperCase()
    .replace(/-\w-.*/, '')
    .split('-');
}

function matchLanguage(languageTag: string): Language | undefined {
  const [languageCode, ...subtags] = splitLanguageTag(languageTag);
  if (languageCode !== 'ZH') {
    return LANGUAGES.find((language) => language.toUpperCase() === languageCode);
  }
  // The script precedes the region, and overrides it.
  return TRADITIONAL_CHINESE_SUBTAGS.includes(subtags[0] ?? '') ? 'zh-Hant' : 'zh-Hans';
}

/** Returns the phone's first supported language, and its country. */
export function matchDeviceLocale({ languageTags, regionCode }: DeviceLocale): {
  language: Language;
  region: Region;
} {
  const language = languageTags.map(matchLanguage).find(Boolean) ?? 'en';
  const subtags = languageTags.flatMap((languageTag) => splitLanguageTag(languageTag).slice(1));
  return { language, region: [regionCode, ...subtags].find(isRegion) ?? LIKELY_REGIONS[language] };
}
