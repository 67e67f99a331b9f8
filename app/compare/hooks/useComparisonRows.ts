import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/context/LocaleContext';
import { useSettings } from '@/context/SettingsContext';
import { getMainPriceUnit } from '@/core/area/areaUnits';
import { type ComparedValue, findBestValues } from '@/core/compare/comparePlots';
import type { PlotDetail } from '@/core/plots/plot';
import { getPlotDistanceM } from '@/core/plots/plotDistance';
import type { SortOrder } from '@/core/settings/settings';
import { usePosition } from '@/hooks/usePosition';

export interface ComparisonCell extends ComparedValue {
  caption: string | null;
  isBest: boolean;
}

export interface ComparisonRow {
  label: string;
  /** One for each plot. */
  cells: ComparisonCell[];
}

interface Attribute {
  label: string;
  getText: (plot: PlotDetail) => string | null;
  getCaption?: (plot: PlotDetail) => string;
  /** The order in which the best value comes first. Without it, the row marks no value. */
  sortOrder?: SortOrder;
}

/** One row for each attribute that at least one of `plots` has. */
export function useComparisonRows(plots: PlotDetail[]): ComparisonRow[] {
  const { t } = useTranslation();
  const { unitSystem } = useSettings();
  const { formatArea, formatDistance, formatPrice, formatRating, formatUnitPrice } =
    useFormatters();
  const position = usePosition();

  const attributes: Attribute[] = [
    {
      label: t('rating.label'),
      sortOrder: 'rating',
      getText: ({ averageRating }) => (averageRating === null ? null : formatRating(averageRating)),
      getCaption: ({ visitCount }) => t('plot.visitCount', { count: visitCount }),
    },
    {
      label: t('plot.askingPrice'),
      sortOrder: 'price',
      getText: ({ price, currency }) => (price === null ? null : formatPrice(price, currency)),
    },
    {
      label: t(`plotEdit.priceBasis.${getMainPriceUnit(unitSystem)}`),
      sortOrder: 'pricePerArea',
      getText: ({ price, currency, areaSqM }) =>
        price === null || areaSqM === null ? null : formatUnitPrice(price, currency, areaSqM),
    },
    {
      label: t('plot.area'),
      getText: ({ areaSqM }) => (areaSqM === null ? null : formatArea(areaSqM)),
    },
    {
      label: t('plot.titleDeed'),
      getText: ({ documentType }) => documentType && t(`documentType.${documentType}`),
    },
    { label: t('plot.aspect'), getText: ({ aspect }) => aspect && t(`aspect.${aspect}`) },
    { label: t('plot.slope'), getText: ({ slope }) => slope && t(`slope.${slope}`) },
    { label: t('plot.soil'), getText: ({ soil }) => soil && t(`soil.${soil}`) },
    {
      label: t('compare.distance'),
      sortOrder: 'distance',
      getText(plot) {
        const distanceM = getPlotDistanceM(plot, position);
        return distanceM === null ? null : formatDistance(distanceM);
      },
    },
  ];

  function buildRow({ label, getText, getCaption, sortOrder }: Attribute): ComparisonRow {
    const values = plots.map((plot) => ({ plot, text: getText(plot) }));
    const bestValues = sortOrder ? findBestValues(values, sortOrder, position) : [];
    const cells = values.map((value) => ({
      ...value,
      caption: getCaption && value.text !== null ? getCaption(value.plot) : null,
      isBest: bestValues.includes(value),
    }));
    return { label, cells };
  }

  return attributes.map(buildRow).filter(({ cells }) => cells.some(({ text }) => text !== null));
}
