import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/context/LocaleContext';
import { getLocalDate } from '@/core/calendar/localDate';
import type { PlotSummary } from '@/core/plots/plot';
import { formatPlotName } from '@/locales/formatPlotName';

/** A text is null when the plot lacks the value. */
interface PlotTexts {
  name: string;
  /** Only for an untitled plot, which has nothing else to distinguish it from the others. */
  captureDate: string | null;
  price: string | null;
  pricePerArea: string | null;
  area: string | null;
  /** The prompt for a plot that has neither a price nor an area. */
  missingDetails: string | null;
}

export function usePlotTexts(plot: PlotSummary): PlotTexts {
  const { name, price, currency, areaSqM, createdAt } = plot;
  const { t } = useTranslation();
  const { formatArea, formatPrice, formatPricePerArea, formatShortDate } = useFormatters();
  const hasPrice = price !== null;
  const hasArea = areaSqM !== null;
  const missingDetailsKey = name === null ? 'plot.addDetails' : 'plot.addSizeAndPrice';

  return {
    name: formatPlotName(t, name),
    captureDate: name === null ? formatShortDate(getLocalDate(new Date(createdAt))) : null,
    price: hasPrice ? formatPrice(price, currency) : null,
    pricePerArea: hasPrice && hasArea ? formatPricePerArea(price, currency, areaSqM) : null,
    area: hasArea ? formatArea(areaSqM) : null,
    missingDetails: hasPrice || hasArea ? null : t(missingDetailsKey),
  };
}
