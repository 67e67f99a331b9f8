import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesContext';
import { useFormatters } from '@/context/LocaleContext';
import { useShowSnackbar } from '@/context/SnackbarContext';
import { getCoordinates } from '@/core/geo/coordinates';
import { getPinUrl } from '@/core/geo/mapsAppUrls';
import type { PlotSummary } from '@/core/plots/plot';
import { joinDetails } from '@/core/text/joinDetails';
import { formatPlotName } from '@/locales/formatPlotName';

/** Returns a function that opens the share sheet with one paragraph for each plot. */
export function useSharePlots(): (plots: PlotSummary[]) => void {
  const { t } = useTranslation();
  const { systemActions } = useDependencies();
  const { formatArea, formatPrice, formatRatingLabel } = useFormatters();
  const showSnackbar = useShowSnackbar();

  function formatPlot(plot: PlotSummary): string {
    const { name, areaSqM, price, currency, averageRating } = plot;
    const coordinates = getCoordinates(plot);
    const lines = [
      formatPlotName(t, name),
      areaSqM !== null && t('sharing.area', { area: formatArea(areaSqM) }),
      price !== null && t('sharing.price', { price: formatPrice(price, currency) }),
      averageRating !== null && formatRatingLabel(averageRating),
      // The recipient can have any phone, and a Google link opens on all of them.
      coordinates && getPinUrl(coordinates, 'google'),
    ];
    return joinDetails(lines, '\n');
  }

  return (plots) => {
    const text = plots.map(formatPlot).join('\n\n');
    systemActions.shareText(text).catch(() => showSnackbar(t('sharing.failed')));
  };
}
