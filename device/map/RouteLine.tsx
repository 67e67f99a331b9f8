import type { ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';

import { ROUTE_DASH_PATTERN, ROUTE_WIDTH } from '@/constants/mapShapes';
import type { MapPolyline } from '@/core/dependencies/map';
import { type Camera, getMetresPerPixel } from '@/core/geo/camera';

import { convertToLatLng } from './conversions';

interface RouteLineProps {
  polyline: MapPolyline;
  camera: Camera;
  color: string;
}

/** The Google map measures dashes in metres on iOS, and in physical pixels on Android. */
function getDashPattern(camera: Camera): number[] {
  const unitsPerPixel = Platform.OS === 'ios' ? getMetresPerPixel(camera) : PixelRatio.get();
  return ROUTE_DASH_PATTERN.map((length) => length * unitsPerPixel);
}

export function RouteLine({ polyline, camera, color }: RouteLineProps): ReactElement | null {
  if (polyline.points.length < 2) return null;
  return (
    <Polyline
      // Neither platform clears a dash pattern once it is set.
      key={polyline.isDashed ? 'dashed' : 'solid'}
      coordinates={polyline.points.map(convertToLatLng)}
      strokeColor={color}
      strokeWidth={ROUTE_WIDTH}
      // With the default round cap, Android draws each dash as a dot.
      lineCap="butt"
      lineDashPattern={polyline.isDashed ? getDashPattern(camera) : undefined}
    />
  );
}
