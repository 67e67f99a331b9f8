import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { EditableLocationCard } from '@/components/location/EditableLocationCard';
import { PinPreview } from '@/components/location/PinPreview';
import { SYSTEM_MAPS_APP } from '@/constants/mapsApp';
import { useFormatters } from '@/context/LocaleContext';
import { useServices } from '@/context/ServicesContext';
import { type Coordinates, getCoordinates } from '@/core/geo/coordinates';
import { getDistanceM } from '@/core/geo/getDistanceM';
import { getPinUrl } from '@/core/geo/mapsAppUrls';
import type { Plot } from '@/core/plots/plot';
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
  const coordinates = getCoordinates(plot);

  if (coordinates === null)
    return <EditableLocationCard location={null} onPinChange={pinAction.run} />;
  return (
    <Card>
      <PinPreview coordinates={coordinates} isDraft={plot.status === 'draft'} />
      <ListRow
        icon="directions"
        label={t('location.openInMaps')}
        value={position && formatDistance(getDistanceM(position, coordinates))}
        trailingIcon="chevron-right"
        onPress={() => openUrl(getPinUrl(coordinates, SYSTEM_MAPS_APP))}
      />
    </Card>
  );
}
