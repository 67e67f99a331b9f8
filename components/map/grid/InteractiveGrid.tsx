import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { MapProps } from '@/core/dependencies/map';
import { getCoordinatesAt, getViewPoint, type Size, zoomCamera } from '@/core/geo/camera';

import { GridBackground } from './GridBackground';
import { GridMarker } from './GridMarker';
import { NoSatelliteNote } from './NoSatelliteNote';
import { ScaleBar } from './ScaleBar';
import { useGridCamera } from './useGridCamera';
import { useGridGestures } from './useGridGestures';
import { ZOOM_BUTTONS_HEIGHT, ZoomButtons } from './ZoomButtons';
import { MapOverlay } from '../MapOverlay';

interface InteractiveGridProps extends MapProps {
  size: Size;
}

export function InteractiveGrid({
  region,
  markers,
  polyline,
  userPosition,
  mapType,
  bottomInset,
  size,
  onRegionChange,
  onPress,
  onMarkerPress,
  onMarkerDragEnd,
}: InteractiveGridProps): ReactElement {
  const [camera, controls] = useGridCamera(region, size, onRegionChange);
  const { cameraGesture, tapGesture } = useGridGestures(controls, size, (point) =>
    onPress?.(getCoordinatesAt(point, camera, size)),
  );

  function handleZoom(factor: number): void {
    const centre = { x: size.width / 2, y: size.height / 2 };
    controls.animateCamera((current) => zoomCamera(current, size, factor, centre));
  }

  return (
    <>
      <GestureDetector gesture={cameraGesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <GestureDetector gesture={tapGesture}>
            <View collapsable={false} style={StyleSheet.absoluteFill}>
              <GridBackground
                camera={camera}
                size={size}
                topInset={ZOOM_BUTTONS_HEIGHT}
                polyline={polyline}
                userPosition={userPosition}
              />
            </View>
          </GestureDetector>
          {markers.map((marker) => (
            <GridMarker
              key={marker.id}
              marker={marker}
              point={getViewPoint(marker, camera, size)}
              onPress={onMarkerPress}
              onDragEnd={(point) => onMarkerDragEnd?.(getCoordinatesAt(point, camera, size))}
            />
          ))}
        </View>
      </GestureDetector>
      <MapOverlay
        top={<ZoomButtons onZoom={handleZoom} />}
        bottom={mapType === 'satellite' ? <NoSatelliteNote /> : <ScaleBar camera={camera} />}
        bottomInset={bottomInset}
      />
    </>
  );
}
