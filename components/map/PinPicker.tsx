import { type ReactElement, useEffect, useLayoutEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';

import type { Coordinates } from '@/core/geo/coordinates';

import { useHiddenScreens } from '../overlays/OverlayHost';
import { PinPickerContent } from './picker/PinPickerContent';
import { useStartRegion } from './picker/useStartRegion';

interface PinPickerProps {
  initialPin: Coordinates | null;
  /** Called only for a pin that the user placed, so an untouched fix keeps its accuracy. */
  onConfirm: (pin: Coordinates) => void;
  /** Also called after `onConfirm`. */
  onClose: () => void;
}

/** A full-screen map for placing a pin. Open for as long as it is mounted. */
export function PinPicker({ initialPin, onConfirm, onClose }: PinPickerProps): ReactElement {
  const startRegion = useStartRegion(initialPin);
  useHiddenScreens();

  // A field of the screen underneath can have the focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Portal>
      <PinPickerContent
        initialPin={initialPin}
        startRegion={startRegion}
        onConfirm={onConfirm}
        onClose={onClose}
      />
    </Portal>
  );
}
