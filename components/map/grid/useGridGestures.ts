import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import { panCamera, type Size, zoomCamera } from '@/core/geo/camera';
import type { Point } from '@/core/geo/mercator';

import type { CameraControls } from './useGridCamera';

/** After a pan, the map continues by the distance that its velocity covers in this time. */
const FLING_DURATION_S = 0.1;
const DOUBLE_TAP_INTERVAL_MS = 220;
const MAX_TAP_DISTANCE = 10;

interface GridGestures {
  /** Pan and pinch, which can start on a marker. */
  cameraGesture: ComposedGesture;
  /** Tap and double tap, for the background only. */
  tapGesture: ComposedGesture;
}

function createCameraGesture(
  { moveCamera, animateCamera }: CameraControls,
  size: Size,
): ComposedGesture {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      moveCamera((camera) => panCamera(camera, { x: changeX, y: changeY })),
    )
    .onEnd(({ velocityX, velocityY }) => {
      const offset = { x: velocityX * FLING_DURATION_S, y: velocityY * FLING_DURATION_S };
      animateCamera((camera) => panCamera(camera, offset));
    });
  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      moveCamera((camera) => zoomCamera(camera, size, scaleChange, { x: focalX, y: focalY })),
    )
    .onEnd(() => animateCamera((camera) => camera));
  return Gesture.Simultaneous(pan, pinch);
}

export function useGridGestures(
  controls: CameraControls,
  size: Size,
  onTap: (point: Point) => void,
): GridGestures {
  const cameraGesture = useMemo(() => createCameraGesture(controls, size), [controls, size]);
  const doubleTap = Gesture.Tap()
    .withTestId('map-double-tap')
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_INTERVAL_MS)
    .onStart(({ x, y }) =>
      controls.animateCamera((camera) => zoomCamera(camera, size, 2, { x, y })),
    );
  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => onTap({ x, y }));

  return { cameraGesture, tapGesture: Gesture.Exclusive(doubleTap, tap) };
}
