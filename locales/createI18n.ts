// Hermes has no Intl.PluralRules, without which i18next uses English plural rules everywhere.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/core/settings/settings';

import { loadTranslations } from './loadTranslations';

export function createI18n(language: Language): i18n {
  const instance = createInstance({
    lng: language,
    fallbackLng: 'en',
    resources: {
      en: { translation: loadTranslations('en') },
      [language]: { translation: loadTranslations(language) },
    },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  void instance.init();
  return instance;
}
