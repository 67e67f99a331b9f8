import type { ResourceLanguage } from 'i18next';

import type { Language } from '@/core/settings/settings';

// A static import would evaluate all seven files at start-up.
const LOADERS: Record<Language, () => ResourceLanguage> = {
  th: () => require('./th.json') as ResourceLanguage,
  en: () => require('./en.json') as ResourceLanguage,
  'zh-Hans': () => require('./zh-Hans.json') as ResourceLanguage,
  'zh-Hant': () => require('./zh-Hant.json') as ResourceLanguage,
  ru: () => require('./ru.json') as ResourceLanguage,
  ja: () => require('./ja.json') as ResourceLanguage,
  ko: () => require('./ko.json') as ResourceLanguage,
};

export function loadTranslations(language: Language): ResourceLanguage {
  return LOADERS[language]();
}
