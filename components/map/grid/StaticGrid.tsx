import type { ReactElement } from 'react';

import { getMarkerShape } from '@/constants/mapShapes';
import type { MapProps } from '@/core/dependencies/map';
import { fitCamera, getViewPoint, type Size } from '@/core/geo/camera';

import { AnchoredShape } from './AnchoredShape';
import { GridBackground } from './GridBackground';
import { ScaleBar } from './ScaleBar';
import { useMapColors } from './useMapColors';
import { MapOverlay } from '../MapOverlay';

interface StaticGridProps extends MapProps {
  size: Size;
}

export function StaticGrid({
  region,
  markers,
  polyline,
  userPosition,
  size,
}: StaticGridProps): ReactElement {
  const colors = useMapColors();
  const camera = fitCamera(region, size);

  return (
    <>
      <GridBackground camera={camera} size={size} polyline={polyline} userPosition={userPosition} />
      <MapOverlay bottom={<ScaleBar camera={camera} />} />
      {markers.map((marker) => (
        <AnchoredShape
          key={marker.id}
          accessible
          role="img"
          aria-label={marker.accessibilityLabel}
          shape={getMarkerShape(marker, colors)}
          point={getViewPoint(marker, camera, size)}
        />
      ))}
    </>
  );
}
