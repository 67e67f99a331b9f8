import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStackNavigation } from '@/app/navigation/routes';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useFormatters } from '@/context/LocaleContext';
import type { Coordinates } from '@/core/geo/coordinates';
import { useNearbyPlot } from '@/hooks/useNearbyPlot';
import { formatPlotName } from '@/locales/formatPlotName';

interface NearbyPlotCardProps {
  coordinates: Coordinates;
}

/** Links to the saved plot that `coordinates` probably duplicates, if there is one. */
export function NearbyPlotCard({ coordinates }: NearbyPlotCardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatDistance } = useFormatters();
  const nearbyPlot = useNearbyPlot(coordinates);
  if (!nearbyPlot) return null;

  const { plot, distanceM } = nearbyPlot;
  return (
    <Card>
      <ListRow
        icon="map-marker-multiple-outline"
        iconColor="warning"
        label={formatPlotName(t, plot.name)}
        description={t('pasteLink.nearbyDistance', { distance: formatDistance(distanceM) })}
        trailingIcon="chevron-right"
        onPress={() => navigation.navigate('PlotDetail', { plotId: plot.id })}
      />
    </Card>
  );
}
