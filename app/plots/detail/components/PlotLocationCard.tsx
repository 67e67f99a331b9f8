import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EditableLocationCard,
  type LocationRowProps,
} from '@/components/location/EditableLocationCard';
import { SYSTEM_MAPS_APP } from '@/constants/mapsApp';
import { useFormatters } from '@/context/LocaleContext';
import { useServices } from '@/context/ServicesContext';
import type { Coordinates } from '@/core/geo/coordinates';
import { getDistanceM } from '@/core/geo/getDistanceM';
import { getPinUrl } from '@/core/geo/mapsAppUrls';
import { getPlotLocation, type Plot } from '@/core/plots/plot';
import { useAction } from '@/hooks/useAction';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { usePosition } from '@/hooks/usePosition';

interface PlotLocationCardProps {
  plot: Plot;
}

export function PlotLocationCard({ plot }: PlotLocationCardProps): ReactElement {
  const { t } = useTranslation();
  const { plotService } = useServices();
  const { formatDistance } = useFormatters();
  const openUrl = useOpenUrl();
  const position = usePosition();
  const pinAction = useAction((pin: Coordinates) => plotService.setPin(plot.id, pin));
  const location = getPlotLocation(plot);

  function getRowProps(): LocationRowProps {
    if (location === null) return {};
    return {
      icon: 'directions',
      label: t('location.openInMaps'),
      description: null,
      accessory: null,
      value: position && formatDistance(getDistanceM(position, location)),
      trailingIcon: 'chevron-right',
      onPress: () => openUrl(getPinUrl(location, SYSTEM_MAPS_APP)),
    };
  }

  return (
    <EditableLocationCard
      location={location}
      isDraft={plot.status === 'draft'}
      rowProps={getRowProps()}
      onPinChange={pinAction.run}
    />
  );
}
