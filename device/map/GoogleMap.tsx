import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import NativeMap, { type MapPressEvent, PROVIDER_GOOGLE, type Region } from 'react-native-maps';

import { DARK_GOOGLE_MAP_STYLE, getMapColors } from '@/constants/mapColors';
import { CAMERA_ANIMATION_MS } from '@/constants/mapShapes';
import type { MapProps } from '@/core/dependencies/map';
import { fitCamera } from '@/core/geo/camera';

import { convertFromLatLng, convertFromNativeRegion, convertToNativeRegion } from './conversions';
import { MapMarkers } from './MapMarkers';
import { RouteLine } from './RouteLine';

/** Crashes natively in a build without a Google Maps key. */
export function GoogleMap({
  region,
  polyline,
  mapType,
  isInteractive,
  bottomInset = 0,
  onRegionChange,
  onPress,
  ...markerProps
}: MapProps): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const colors = getMapColors(isDark);
  const mapRef = useRef<NativeMap>(null);
  const [initialRegion] = useState(() => convertToNativeRegion(region));
  const appliedRegionRef = useRef(region);
  const [isMapReady, setIsMapReady] = useState(false);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [visibleRegion, setVisibleRegion] = useState(region);
  // Android ignores an earlier camera change, or throws.
  const canMoveCamera = isMapReady && size.width > 0 && size.height > 0;

  useEffect(() => {
    if (!canMoveCamera || region === appliedRegionRef.current) return;
    appliedRegionRef.current = region;
    mapRef.current?.animateToRegion(convertToNativeRegion(region), CAMERA_ANIMATION_MS);
  }, [canMoveCamera, region]);

  function handleRegionChange(nativeRegion: Region): void {
    const nextRegion = convertFromNativeRegion(nativeRegion);
    setVisibleRegion(nextRegion);
    onRegionChange?.(nextRegion);
  }

  function handlePress({ nativeEvent }: MapPressEvent): void {
    // The map also receives the presses on its markers.
    if (nativeEvent.action !== 'marker-press') onPress?.(convertFromLatLng(nativeEvent.coordinate));
  }

  return (
    <View
      testID="google-map"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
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
        onRegionChangeComplete={handleRegionChange}
        onPress={handlePress}
        // A tap on a place label raises only this event.
        onPoiClick={({ nativeEvent }) => onPress?.(convertFromLatLng(nativeEvent.coordinate))}
        style={StyleSheet.absoluteFill}
      >
        {polyline && canMoveCamera && (
          <RouteLine
            polyline={polyline}
            camera={fitCamera(visibleRegion, size)}
            color={colors.route}
          />
        )}
        <MapMarkers {...markerProps} colors={colors} onPress={onPress} />
      </NativeMap>
    </View>
  );
}

const styles = StyleSheet.create({
  static: { pointerEvents: 'none' },
});
