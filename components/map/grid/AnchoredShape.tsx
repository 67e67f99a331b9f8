import { memo, type ReactElement, type Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { MarkerShape } from '@/constants/mapShapes';
import type { Point } from '@/core/geo/mercator';

const MemoisedSvgXml = memo(SvgXml);

interface AnchoredShapeProps extends ViewProps {
  shape: MarkerShape;
  /** The pixel of the map on which the anchor of `shape` lies. */
  point: Point;
  ref?: Ref<View>;
}

export function AnchoredShape({
  shape: { xml, width, height, anchor },
  point,
  style,
  ...viewProps
}: AnchoredShapeProps): ReactElement {
  const transform = [
    { translateX: point.x - anchor.x * width },
    { translateY: point.y - anchor.y * height },
  ];
  return (
    <View {...viewProps} style={[styles.shape, { transform }, style]}>
      <View style={styles.image}>
        <MemoisedSvgXml xml={xml} width={width} height={height} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shape: { position: 'absolute', left: 0, top: 0 },
  image: { pointerEvents: 'none' },
});
