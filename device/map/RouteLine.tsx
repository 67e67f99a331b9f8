import type { ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';

import { ROUTE_DASH_PATTERN, ROUTE_WIDTH } from '@/constants/mapShapes';
import type { MapPolyline } from '@/core/dependencies/map';
import { type Camera, getMetresPerPixel } from '@/core/geo/camera';
import type { Coordinates } from '@/core/geo/coordinates';
import { getDistanceM } from '@/core/geo/getDistanceM';
import { sumNumbers } from '@/core/numbers/sumNumbers';

import { convertToLatLng } from './conversions';

/** iOS allocates an object for every dash, also off screen, so a longer line gets longer dashes. */
const MAX_DASHED_LENGTH_PX = 50_000;

interface RouteLineProps {
  polyline: MapPolyline;
  camera: Camera;
  color: string;
}

function getLengthM(points: Coordinates[]): number {
  return sumNumbers(points.slice(1).map((point, index) => getDistanceM(points[index]!, point)));
}

/** The Google map measures dashes in metres on iOS, and in physical pixels on Android. */
function getDashPattern({ points }: MapPolyline, camera: Camera): number[] {
  const minMetresPerPixel = getLengthM(points) / MAX_DASHED_LENGTH_PX;
  const metresPerPixel = Math.max(getMetresPerPixel(camera), minMetresPerPixel);
  const unitsPerPixel = Platform.OS === 'ios' ? metresPerPixel : PixelRatio.get();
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
      lineDashPattern={polyline.isDashed ? getDashPattern(polyline, camera) : undefined}
    />
  );
}
