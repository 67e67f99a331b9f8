import type { Language } from '@/core/settings/settings';

/** Unicode CLDR data by ISO code. The names are in the alphabetical order of their language. */
export interface LocaleData {
  regionNames: Record<string, string>;
  /** Other names that people search for, such as "UK". */
  regionAliases: Record<string, string>;
  currencyNames: Record<string, string>;
  /** No two currencies have the same symbol. Most have none, and are shown by their code. */
  currencySymbols: Record<string, string>;
}

// A static import would evaluate all seven files at start-up.
const LOADERS: Record<Language, () => LocaleData> = {
  th: () => require('./cldr/th.json') as LocaleData,
  en: () => require('./cldr/en.json') as LocaleData,
  'zh-Hans': () => require('./cldr/zh-Hans.json') as LocaleData,
  'zh-Hant': () => require('./cldr/zh-Hant.json') as LocaleData,
  ru: () => require('./cldr/ru.json') as LocaleData,
  ja: () => require('./cldr/ja.json') as LocaleData,
  ko: () => require('./cldr/ko.json') as LocaleData,
};

export function loadLocaleData(language: Language): LocaleData {
  return LOADERS[language]();
}
