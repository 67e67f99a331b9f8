import { type ReactElement, useEffect } from 'react';
import { BackHandler } from 'react-native';

import type { Coordinates } from '@/core/geo/coordinates';

import { OverlayPortal } from '../overlays/OverlayHost';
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

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <OverlayPortal>
      <PinPickerContent
        initialPin={initialPin}
        startRegion={startRegion}
        onConfirm={onConfirm}
        onClose={onClose}
      />
    </OverlayPortal>
  );
}
