import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';

import { getUserShape, ROUTE_DASH_PATTERN, ROUTE_WIDTH } from '@/constants/mapShapes';
import type { MapProps } from '@/core/dependencies/map';
import { getViewPoint } from '@/core/geo/camera';
import type { Point } from '@/core/geo/mercator';

import { AnchoredShape } from './AnchoredShape';
import { GridLines, type GridLinesProps } from './GridLines';
import { useMapColors } from './useMapColors';

const ROUTE_OUTLINE_WIDTH = ROUTE_WIDTH + 3;

type GridBackgroundProps = GridLinesProps & Pick<MapProps, 'polyline' | 'userPosition'>;

function formatPath(points: Point[]): string {
  return points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x} ${y}`).join('');
}

/** Everything under the markers: the grid, the route and the user's position. */
export function GridBackground({
  camera,
  size,
  topInset,
  polyline,
  userPosition,
}: GridBackgroundProps): ReactElement {
  const colors = useMapColors();
  const routePoints = polyline?.points ?? [];
  const routePath = formatPath(routePoints.map((point) => getViewPoint(point, camera, size)));

  return (
    <View aria-hidden style={styles.background}>
      <Svg width={size.width} height={size.height}>
        <GridLines camera={camera} size={size} topInset={topInset} />
        {polyline && (
          <G fill="none" strokeLinejoin="round">
            {!polyline.isDashed && (
              <Path d={routePath} stroke={colors.onMarker} strokeWidth={ROUTE_OUTLINE_WIDTH} />
            )}
            <Path
              testID="map-route"
              d={routePath}
              stroke={colors.route}
              strokeWidth={ROUTE_WIDTH}
              strokeDasharray={polyline.isDashed ? ROUTE_DASH_PATTERN : undefined}
            />
          </G>
        )}
      </Svg>
      {userPosition && (
        <AnchoredShape
          shape={getUserShape(colors)}
          point={getViewPoint(userPosition, camera, size)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
