import type { ReactElement } from 'react';
import { Polyline } from 'react-native-maps';

import type { MapColors } from '@/constants/mapColors';
import {
  getMarkerShape,
  getUserShape,
  ROUTE_DASH_PATTERN,
  ROUTE_WIDTH,
} from '@/constants/mapShapes';
import type { MapProps } from '@/core/dependencies/map';

import { convertFromLatLng, convertToLatLng } from './conversions';
import { ShapeMarker } from './ShapeMarker';

const Z_INDEX = { user: 1, marker: 2, selectedMarker: 3 };

interface MapFeaturesProps extends Pick<
  MapProps,
  'markers' | 'polyline' | 'userPosition' | 'onMarkerPress' | 'onMarkerDragEnd'
> {
  colors: MapColors;
}

export function MapFeatures({
  markers,
  polyline,
  userPosition,
  colors,
  onMarkerPress,
  onMarkerDragEnd,
}: MapFeaturesProps): ReactElement {
  return (
    <>
      {polyline && polyline.points.length > 1 && (
        <Polyline
          key={polyline.isDashed ? 'dashed' : 'solid'}
          coordinates={polyline.points.map(convertToLatLng)}
          strokeColor={colors.route}
          strokeWidth={ROUTE_WIDTH}
          // With the default round cap, Android draws each dash as a dot.
          lineCap="butt"
          lineDashPattern={polyline.isDashed ? ROUTE_DASH_PATTERN : undefined}
        />
      )}
      {userPosition && (
        <ShapeMarker
          shape={getUserShape(colors)}
          coordinate={convertToLatLng(userPosition)}
          tappable={false}
          zIndex={Z_INDEX.user}
        />
      )}
      {markers.map((marker) => {
        const shape = getMarkerShape(marker, colors);
        return (
          <ShapeMarker
            key={[marker.id, shape.width, shape.xml].join()}
            shape={shape}
            coordinate={convertToLatLng(marker)}
            accessibilityLabel={marker.accessibilityLabel}
            draggable={marker.isDraggable}
            zIndex={marker.isSelected ? Z_INDEX.selectedMarker : Z_INDEX.marker}
            onPress={() => onMarkerPress?.(marker.id)}
            onDragEnd={({ nativeEvent }) =>
              onMarkerDragEnd?.(convertFromLatLng(nativeEvent.coordinate))
            }
          />
        );
      })}
    </>
  );
}
