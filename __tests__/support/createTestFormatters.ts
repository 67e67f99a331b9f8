import type { Settings } from '@/core/settings/settings';
import { createI18n } from '@/locales/createI18n';
import { createFormatters } from '@/locales/formatters/createFormatters';

export function createTestFormatters({
  language = 'en',
  unitSystem = 'thai',
  calendar = 'buddhist',
}: Partial<Settings> = {}) {
  return createFormatters({ t: createI18n(language).t, language, unitSystem, calendar });
}
