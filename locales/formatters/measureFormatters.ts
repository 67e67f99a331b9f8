import { formatCoordinates } from '@/core/geo/coordinates';
import { METRES_PER_FOOT, METRES_PER_MILE } from '@/core/geo/lengthUnits';
import { formatNumber } from '@/core/numbers/formatNumber';
import type { PlotLocation } from '@/core/plots/plot';
import { joinDetails } from '@/core/text/joinDetails';

import type { FormatContext } from './formatContext';

type MeasureUnit =
  'metres' | 'kilometres' | 'feet' | 'miles' | 'kilobytes' | 'megabytes' | 'gigabytes';

export interface MeasureFormatters {
  /** "850 m", "3.2 km", "18 km". The imperial system uses feet and miles. */
  formatDistance: (distanceM: number) => string;
  /** "9 min", "1 h 12 min" */
  formatDuration: (durationS: number) => string;
  /** "184 MB" */
  formatFileSize: (sizeBytes: number) => string;
  /** "4.0" */
  formatRating: (rating: number) => string;
  /** "Rated 4.5 out of 5", for screen readers */
  formatRatingLabel: (rating: number | null) => string;
  /** "18.91342, 98.94410 · ±6 m" */
  formatLocation: (location: PlotLocation) => string;
}

export function createMeasureFormatters({
  t,
  language,
  unitSystem,
}: FormatContext): MeasureFormatters {
  function formatMeasure(value: number, unit: MeasureUnit): string {
    return t(`measures.${unit}`, { value: formatNumber(value, language, value < 10 ? 1 : 0) });
  }

  function formatDistance(distanceM: number): string {
    if (unitSystem === 'imperial') {
      const feet = Math.round(distanceM / METRES_PER_FOOT);
      return feet < 1000
        ? formatMeasure(feet, 'feet')
        : formatMeasure(distanceM / METRES_PER_MILE, 'miles');
    }
    const metres = Math.round(distanceM);
    return metres < 1000
      ? formatMeasure(metres, 'metres')
      : formatMeasure(distanceM / 1000, 'kilometres');
  }

  function formatDuration(durationS: number): string {
    const totalMinutes = durationS === 0 ? 0 : Math.max(1, Math.round(durationS / 60));
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return t('measures.minutes', { minutes });
    if (minutes === 0) return t('measures.hours', { hours });
    return t('measures.hoursAndMinutes', { hours, minutes });
  }

  function formatFileSize(sizeBytes: number): string {
    if (sizeBytes >= 1e9) return formatMeasure(sizeBytes / 1e9, 'gigabytes');
    if (sizeBytes >= 1e6) return formatMeasure(sizeBytes / 1e6, 'megabytes');
    return formatMeasure(Math.ceil(sizeBytes / 1e3), 'kilobytes');
  }

  function formatRating(rating: number): string {
    return formatNumber(rating, language, 1, 1);
  }

  function formatRatingLabel(rating: number | null): string {
    if (rating === null) return t('rating.none');
    return t('rating.value', { rating: formatNumber(rating, language, 1) });
  }

  function formatLocation({ accuracyM, ...coordinates }: PlotLocation): string {
    return joinDetails([
      formatCoordinates(coordinates),
      accuracyM !== null && `±${formatDistance(accuracyM)}`,
    ]);
  }

  return {
    formatDistance,
    formatDuration,
    formatFileSize,
    formatRating,
    formatRatingLabel,
    formatLocation,
  };
}
