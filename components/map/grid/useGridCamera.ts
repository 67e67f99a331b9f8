import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { Easing } from 'react-native';

import { CAMERA_ANIMATION_MS } from '@/constants/mapShapes';
import type { MapRegion } from '@/core/dependencies/map';
import {
  type Camera,
  fitCamera,
  getVisibleRegion,
  interpolateCamera,
  type Size,
} from '@/core/geo/camera';

const easeOut = Easing.out(Easing.cubic);

type CameraUpdate = (camera: Camera) => Camera;

export interface CameraControls {
  /** Applies one step of a gesture at once. */
  moveCamera: (update: CameraUpdate) => void;
  /** Updates the end of the running animation, or starts one. The movement ends with it. */
  animateCamera: (update: CameraUpdate) => void;
}

interface CameraState {
  camera: Camera;
  animation: { start: Camera; end: Camera } | null;
  isMoving: boolean;
}

/** Animates to each new `region`, and calls `onRegionChange` whenever a movement ends. */
export function useGridCamera(
  region: MapRegion,
  size: Size,
  onRegionChange?: (region: MapRegion) => void,
): [Camera, CameraControls] {
  const [appliedRegion, setAppliedRegion] = useState(region);
  const [{ camera, animation, isMoving }, setState] = useState<CameraState>(() => ({
    camera: fitCamera(region, size),
    animation: null,
    isMoving: false,
  }));

  const controls = useMemo<CameraControls>(
    () => ({
      moveCamera: (update) =>
        setState((state) => ({ camera: update(state.camera), animation: null, isMoving: true })),
      animateCamera: (update) =>
        setState((state) => ({
          camera: state.camera,
          animation: { start: state.camera, end: update(state.animation?.end ?? state.camera) },
          isMoving: true,
        })),
    }),
    [],
  );

  if (region !== appliedRegion) {
    setAppliedRegion(region);
    controls.animateCamera(() => fitCamera(region, size));
  }

  useEffect(() => {
    if (animation === null) return;
    const { start, end } = animation;
    const startedAtMs = Date.now();

    function drawFrame(): void {
      const progress = (Date.now() - startedAtMs) / CAMERA_ANIMATION_MS;
      const nextState =
        progress < 1
          ? { camera: interpolateCamera(start, end, easeOut(progress)), animation, isMoving: true }
          : { camera: end, animation: null, isMoving: false };
      // A gesture can replace the animation before this effect is cleaned up.
      setState((state) => (state.animation === animation ? nextState : state));
      if (nextState.isMoving) frameId = requestAnimationFrame(drawFrame);
    }

    let frameId = requestAnimationFrame(drawFrame);
    return () => cancelAnimationFrame(frameId);
  }, [animation]);

  const reportRegion = useEffectEvent((visibleRegion: MapRegion) =>
    onRegionChange?.(visibleRegion),
  );
  useEffect(() => {
    if (!isMoving) reportRegion(getVisibleRegion(camera, size));
  }, [camera, isMoving, size]);

  return [camera, controls];
}
