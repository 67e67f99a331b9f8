import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapProps } from '@/core/dependencies/map';

import { InteractiveGrid } from './grid/InteractiveGrid';
import { StaticGrid } from './grid/StaticGrid';
import { useMapColors } from './grid/useMapColors';
import { useMapSize } from './useMapSize';

/** The map of a build without a Google Maps key: markers on lines of latitude and longitude. */
export function GridMap(props: MapProps): ReactElement {
  const colors = useMapColors();
  const { size, handleLayout } = useMapSize();
  const Grid = props.isInteractive ? InteractiveGrid : StaticGrid;

  return (
    <View
      testID="grid-map"
      onLayout={handleLayout}
      style={[styles.map, !props.isInteractive && styles.static, { backgroundColor: colors.land }]}
    >
      {size && <Grid {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  static: { pointerEvents: 'none' },
});
