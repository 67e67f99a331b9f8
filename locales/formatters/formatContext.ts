import type { TFunction } from 'i18next';

import type { Settings } from '@/core/settings/settings';

export interface FormatContext extends Pick<Settings, 'language' | 'unitSystem' | 'calendar'> {
  t: TFunction;
}
