import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapType } from '@/core/dependencies/map';

import { MapButton } from './MapButton';

interface SatelliteToggleProps {
  mapType: MapType;
  onChange: (mapType: MapType) => void;
}

export function SatelliteToggle({ mapType, onChange }: SatelliteToggleProps): ReactElement {
  const { t } = useTranslation();
  const isSatellite = mapType === 'satellite';
  return (
    <MapButton
      icon="layers-outline"
      label={t('map.satellite')}
      isChecked={isSatellite}
      onPress={() => onChange(isSatellite ? 'standard' : 'satellite')}
    />
  );
}
