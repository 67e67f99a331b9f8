import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { type MapMarkerProps, Marker } from 'react-native-maps';
import { SvgXml } from 'react-native-svg';

import type { MarkerShape } from '@/constants/mapShapes';

/** The time after layout for the SVG to be drawn into the marker's bitmap. */
const RASTERISATION_DELAY_MS = 250;

interface ShapeMarkerProps extends MapMarkerProps {
  shape: MarkerShape;
}

/** The map keeps a bitmap of `shape`, so a different shape needs a different `key`. */
export function ShapeMarker({
  shape: { xml, width, height, anchor },
  ...markerProps
}: ShapeMarkerProps): ReactElement {
  const [hasLayout, setHasLayout] = useState(false);
  const [isRasterised, setIsRasterised] = useState(false);

  useEffect(() => {
    if (!hasLayout) return;
    const timer = setTimeout(() => setIsRasterised(true), RASTERISATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasLayout]);

  return (
    <Marker {...markerProps} anchor={anchor} tracksViewChanges={!isRasterised}>
      <View collapsable={false} onLayout={() => setHasLayout(true)} style={{ width, height }}>
        <SvgXml xml={xml} width={width} height={height} />
      </View>
    </Marker>
  );
}
