import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapMarker, MapRegion } from '@/core/dependencies/map';
import type { Size } from '@/core/geo/camera';
import type { Coordinates } from '@/core/geo/coordinates';
import { type Cluster, createClusterIndex } from '@/core/geo/createClusterIndex';
import type { PlotSummary } from '@/core/plots/plot';
import { joinDetails } from '@/core/text/joinDetails';
import { formatPlotName } from '@/locales/formatPlotName';

export type LocatedPlot = PlotSummary & Coordinates;

interface PlotMarker extends MapMarker {
  listPlots: () => LocatedPlot[];
}

function createMarker(cluster: Cluster<LocatedPlot>, t: TFunction): PlotMarker {
  const { lat, lng, itemCount, listItems } = cluster;
  const sharedFields = { lat, lng, listPlots: listItems };
  if (itemCount > 1) {
    return {
      ...sharedFields,
      id: `cluster:${lat},${lng}`,
      kind: 'cluster',
      text: String(itemCount),
      accessibilityLabel: t('map.cluster', { count: itemCount }),
    };
  }

  const { id, name, status } = listItems()[0]!;
  return {
    ...sharedFields,
    id,
    kind: status === 'draft' ? 'draft' : 'plot',
    accessibilityLabel: joinDetails(
      [formatPlotName(t, name), status !== 'active' && t(`plot.${status}`)],
      ', ',
    ),
  };
}

/** Returns the pins and clusters in and just around `visibleRegion`. */
export function usePlotMarkers(
  plots: LocatedPlot[],
  visibleRegion: MapRegion,
  size: Size,
): PlotMarker[] {
  const { t } = useTranslation();
  const index = useMemo(() => createClusterIndex(plots), [plots]);
  return useMemo(
    () => index.getClusters(visibleRegion, size).map((cluster) => createMarker(cluster, t)),
    [index, size, t, visibleRegion],
  );
}
