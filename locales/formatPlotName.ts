import type { TFunction } from 'i18next';

export function formatPlotName(t: TFunction, name: string | null | undefined): string {
  return name ?? t('plot.untitled');
}
