import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { getMarkerShape } from '@/constants/mapShapes';
import type { MapMarker } from '@/core/dependencies/map';
import type { Point } from '@/core/geo/mercator';

import { AnchoredShape } from './AnchoredShape';
import { useMapColors } from './useMapColors';

const ZERO_OFFSET: Point = { x: 0, y: 0 };
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

interface GridMarkerProps {
  marker: MapMarker;
  point: Point;
  onPress?: (markerId: string) => void;
  onDragEnd: (point: Point) => void;
}

function PressableMarker({ marker, point, onPress }: GridMarkerProps): ReactElement {
  const colors = useMapColors();
  const { id } = marker;
  const tap = useMemo(
    () =>
      Gesture.Tap()
        .runOnJS(true)
        .onStart(() => onPress?.(id)),
    [id, onPress],
  );

  return (
    <GestureDetector gesture={tap}>
      <AnchoredShape
        accessible
        role={onPress ? 'button' : 'img'}
        aria-label={marker.accessibilityLabel}
        aria-selected={marker.isSelected}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onPress?.(id)}
        shape={getMarkerShape(marker, colors)}
        point={point}
        style={marker.isSelected && styles.selected}
      />
    </GestureDetector>
  );
}

function DraggableMarker({ marker, point, onDragEnd }: GridMarkerProps): ReactElement {
  const colors = useMapColors();
  const [offset, setOffset] = useState(ZERO_OFFSET);
  const drag = Gesture.Pan()
    .withTestId('marker-drag')
    .runOnJS(true)
    // Activates before the pan of the map, and so cancels it.
    .minDistance(1)
    .onUpdate(({ translationX, translationY }) => setOffset({ x: translationX, y: translationY }))
    .onEnd(({ translationX, translationY }, isCompleted) => {
      if (isCompleted) onDragEnd({ x: point.x + translationX, y: point.y + translationY });
      setOffset(ZERO_OFFSET);
    });

  return (
    <GestureDetector gesture={drag}>
      <AnchoredShape
        accessible
        role="img"
        aria-label={marker.accessibilityLabel}
        shape={getMarkerShape(marker, colors)}
        point={{ x: point.x + offset.x, y: point.y + offset.y }}
      />
    </GestureDetector>
  );
}

export function GridMarker(props: GridMarkerProps): ReactElement {
  return props.marker.isDraggable ? <DraggableMarker {...props} /> : <PressableMarker {...props} />;
}

const styles = StyleSheet.create({
  selected: { zIndex: 1 },
});
