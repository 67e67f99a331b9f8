import type { ReactElement } from 'react';

import type { MapColors } from '@/constants/mapColors';
import { getMarkerShape, getUserShape } from '@/constants/mapShapes';
import type { MapProps } from '@/core/dependencies/map';

import { convertFromLatLng, convertToLatLng } from './conversions';
import { ShapeMarker } from './ShapeMarker';

const Z_INDEX = { user: 1, marker: 2, selectedMarker: 3 };

interface MapMarkersProps extends Pick<
  MapProps,
  'markers' | 'userPosition' | 'onPress' | 'onMarkerPress' | 'onMarkerDragEnd'
> {
  colors: MapColors;
}

export function MapMarkers({
  markers,
  userPosition,
  colors,
  onPress,
  onMarkerPress,
  onMarkerDragEnd,
}: MapMarkersProps): ReactElement {
  return (
    <>
      {userPosition && (
        <ShapeMarker
          shape={getUserShape(colors)}
          coordinate={convertToLatLng(userPosition)}
          tappable={false}
          // Android ignores `tappable`, so there this marker takes the map's press.
          onPress={({ nativeEvent }) => onPress?.(convertFromLatLng(nativeEvent.coordinate))}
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
