import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { MapButton } from '@/components/map/MapButton';
import { MapOverlay } from '@/components/map/MapOverlay';
import { SatelliteToggle } from '@/components/map/SatelliteToggle';
import { useFixRequest } from '@/components/map/useFixRequest';
import { useMapSize } from '@/components/map/useMapSize';
import { PlotRow } from '@/components/plots/PlotRow';
import { RADIUS, SPACING } from '@/constants/layout';
import { MAP_CONTROL_SHADOW } from '@/constants/mapColors';
import { MIN_MAP_HEIGHT } from '@/constants/mapShapes';
import { useDependencies } from '@/context/DependenciesContext';
import type { MapType } from '@/core/dependencies/map';
import { fitCamera, getViewPoint } from '@/core/geo/camera';
import type { Coordinates } from '@/core/geo/coordinates';
import { getClusterZoom } from '@/core/geo/createClusterIndex';
import { getBoundingRegion } from '@/core/geo/getBoundingRegion';
import { hasCoordinates } from '@/core/geo/hasCoordinates';
import type { PlotSummary } from '@/core/plots/plot';
import { useIsLargeText } from '@/hooks/useFontScale';

import { MapHeader } from './components/MapHeader';
import { PlotsSheet } from './components/PlotsSheet';
import { type LocatedPlot, usePlotMarkers } from './hooks/usePlotMarkers';
import { usePlotsViewport } from './hooks/usePlotsViewport';

/** About 9 km, which includes the plots within a short drive. */
const NEARBY_SPAN = { latDelta: 0.08, lngDelta: 0.08 };
/** The card can cover a pin that is closer than this to the bottom edge. */
const CARD_CLEARANCE = 170;

interface PlotsMapProps {
  plots: PlotSummary[];
  position: Coordinates | null;
  filterBar: ReactNode;
  onOpenPlot: (plotId: string) => void;
}

export function PlotsMap({ plots, position, filterBar, onOpenPlot }: PlotsMapProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useDependencies();
  const windowSize = useWindowDimensions();
  const { size: measuredSize, handleLayout } = useMapSize();
  const size = measuredSize ?? windowSize;
  const hasRoomForCard = !useIsLargeText() && size.height >= 2 * CARD_CLEARANCE;

  const locatedPlots = useMemo(() => plots.filter(hasCoordinates), [plots]);
  const { region, visibleRegion, setVisibleRegion, moveCamera } = usePlotsViewport(locatedPlots);
  const markers = usePlotMarkers(locatedPlots, visibleRegion, size);
  const fixRequest = useFixRequest(({ lat, lng }) => moveCamera({ lat, lng, ...NEARBY_SPAN }));

  const [mapType, setMapType] = useState<MapType>('standard');
  const [selectedPlotId, setSelectedPlotId] = useState<string | null>(null);
  const [cardHeight, setCardHeight] = useState(0);
  const [sheetPlots, setSheetPlots] = useState<PlotSummary[] | null>(null);
  const selectedPlot = locatedPlots.find(({ id }) => id === selectedPlotId);

  function clearSelection(): void {
    Keyboard.dismiss();
    setSelectedPlotId(null);
  }

  function selectPlot(plot: LocatedPlot): void {
    if (!hasRoomForCard) return setSheetPlots([plot]);
    setSelectedPlotId(plot.id);
    const pinY = getViewPoint(plot, fitCamera(visibleRegion, size), size).y;
    if (pinY < size.height - CARD_CLEARANCE) return;
    // Half the height fits above the card, so `lngDelta` alone sets the zoom, which stays the same.
    const { lng, latDelta, lngDelta } = visibleRegion;
    moveCamera({ lat: plot.lat, lng, latDelta: latDelta / 2, lngDelta });
  }

  function expandCluster(clusterPlots: LocatedPlot[]): void {
    const clusterRegion = getBoundingRegion(clusterPlots);
    const canZoomIn = getClusterZoom(clusterRegion, size) > getClusterZoom(visibleRegion, size);
    if (canZoomIn) moveCamera(clusterRegion);
    else setSheetPlots(clusterPlots);
  }

  function handleMarkerPress(markerId: string): void {
    const markerPlots = markers.find(({ id }) => id === markerId)?.listPlots() ?? [];
    clearSelection();
    if (markerPlots.length > 1) expandCluster(markerPlots);
    else if (markerPlots[0]) selectPlot(markerPlots[0]);
  }

  const buttons = (
    <>
      <SatelliteToggle mapType={mapType} onChange={setMapType} />
      <MapButton
        icon="crosshairs-gps"
        label={t('map.locate')}
        isBusy={fixRequest.status === 'pending'}
        onPress={fixRequest.requestFix}
      />
    </>
  );
  const card = selectedPlot && (
    <View onLayout={(event) => setCardHeight(event.nativeEvent.layout.height)} style={styles.card}>
      <PlotRow plot={selectedPlot} position={position} onPress={onOpenPlot} />
    </View>
  );

  return (
    <>
      <MapHeader
        filterBar={filterBar}
        plotCount={plots.length}
        unlocatedCount={plots.length - locatedPlots.length}
        fixStatus={fixRequest.status}
        onShowUnlocated={() => setSheetPlots(plots.filter((plot) => !hasCoordinates(plot)))}
      />
      <View onLayout={handleLayout} style={styles.map}>
        <MapView
          isInteractive
          region={region}
          markers={markers.map((marker) => ({
            ...marker,
            isSelected: marker.id === selectedPlotId,
          }))}
          userPosition={position}
          mapType={mapType}
          bottomInset={card ? cardHeight + SPACING.md : 0}
          onRegionChange={setVisibleRegion}
          onPress={clearSelection}
          onMarkerPress={handleMarkerPress}
        />
        <MapOverlay top={buttons} bottom={card} />
      </View>
      {sheetPlots && (
        <PlotsSheet
          plots={sheetPlots}
          position={position}
          onOpenPlot={onOpenPlot}
          onClose={() => setSheetPlots(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, minHeight: MIN_MAP_HEIGHT },
  card: { borderRadius: RADIUS.card, boxShadow: MAP_CONTROL_SHADOW },
});
