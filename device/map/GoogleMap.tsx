import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import NativeMap, { type MapPressEvent, PROVIDER_GOOGLE } from 'react-native-maps';

import { DARK_GOOGLE_MAP_STYLE, getMapColors } from '@/constants/mapColors';
import { CAMERA_ANIMATION_MS } from '@/constants/mapShapes';
import type { MapProps } from '@/core/dependencies/map';

import { convertFromLatLng, convertFromNativeRegion, convertToNativeRegion } from './conversions';
import { MapFeatures } from './MapFeatures';

/** Crashes natively in a build without a Google Maps key. */
export function GoogleMap({
  region,
  mapType,
  isInteractive,
  bottomInset = 0,
  onRegionChange,
  onPress,
  ...featureProps
}: MapProps): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const mapRef = useRef<NativeMap>(null);
  const [initialRegion] = useState(() => convertToNativeRegion(region));
  const appliedRegionRef = useRef(region);
  const [isMapReady, setIsMapReady] = useState(false);
  const [hasSize, setHasSize] = useState(false);
  // Before both, Android ignores a camera or padding change, or throws.
  const canMoveCamera = isMapReady && hasSize;

  useEffect(() => {
    if (!canMoveCamera || region === appliedRegionRef.current) return;
    appliedRegionRef.current = region;
    mapRef.current?.animateToRegion(convertToNativeRegion(region), CAMERA_ANIMATION_MS);
  }, [canMoveCamera, region]);

  function handlePress({ nativeEvent }: MapPressEvent): void {
    // The map also receives the presses on its markers.
    if (nativeEvent.action !== 'marker-press') onPress?.(convertFromLatLng(nativeEvent.coordinate));
  }

  return (
    <View
      testID="google-map"
      onLayout={({ nativeEvent: { layout } }) => setHasSize(layout.width > 0 && layout.height > 0)}
      style={[StyleSheet.absoluteFill, !isInteractive && styles.static]}
    >
      <NativeMap
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        initialRegion={initialRegion}
        // `hybrid` is the satellite imagery with roads and place names.
        mapType={mapType === 'satellite' ? 'hybrid' : 'standard'}
        // Android reads `userInterfaceStyle` only at creation, whereas a style applies at any time.
        userInterfaceStyle="light"
        customMapStyle={isDark ? DARK_GOOGLE_MAP_STYLE : []}
        mapPadding={isMapReady ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsMapReady(true)}
        onRegionChangeComplete={(visibleRegion) =>
          onRegionChange?.(convertFromNativeRegion(visibleRegion))
        }
        onPress={handlePress}
        // A tap on a place label raises only this event.
        onPoiClick={({ nativeEvent }) => onPress?.(convertFromLatLng(nativeEvent.coordinate))}
        style={StyleSheet.absoluteFill}
      >
        <MapFeatures {...featureProps} colors={getMapColors(isDark)} />
      </NativeMap>
    </View>
  );
}

const styles = StyleSheet.create({
  static: { pointerEvents: 'none' },
});
