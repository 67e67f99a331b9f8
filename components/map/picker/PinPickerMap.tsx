import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useDependencies } from '@/context/DependenciesContext';
import { useServices } from '@/context/ServicesContext';
import type { MapMarker, MapType } from '@/core/dependencies/map';
import { type Coordinates, formatCoordinates } from '@/core/geo/coordinates';
import { useObservable } from '@/hooks/useObservable';

import { MapOverlay } from '../MapOverlay';
import { SatelliteToggle } from '../SatelliteToggle';
import type { PinPlacement } from './usePinPlacement';

interface PinPickerMapProps {
  placement: PinPlacement;
  minHeight: number;
}

export function PinPickerMap({ placement, minHeight }: PinPickerMapProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useDependencies();
  const position = useObservable(useServices().positionService.position);
  const [mapType, setMapType] = useState<MapType>('standard');

  function createMarker({ lat, lng }: Coordinates): MapMarker {
    return {
      id: 'pin',
      kind: 'plot',
      lat,
      lng,
      accessibilityLabel: t('pinPicker.pin', { coordinates: formatCoordinates({ lat, lng }) }),
      isSelected: true,
      isDraggable: true,
    };
  }

  function handlePinChange(pin: Coordinates): void {
    Keyboard.dismiss();
    placement.placePin(pin);
  }

  return (
    <View onTouchStart={placement.lockRegion} style={[styles.map, { minHeight }]}>
      <MapView
        isInteractive
        region={placement.region}
        markers={placement.pin ? [createMarker(placement.pin)] : []}
        userPosition={position}
        mapType={mapType}
        onPress={handlePinChange}
        onMarkerDragEnd={handlePinChange}
      />
      <MapOverlay top={<SatelliteToggle mapType={mapType} onChange={setMapType} />} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, overflow: 'hidden' },
});
