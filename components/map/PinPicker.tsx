import type { FC } from 'react';

import type { Coordinates } from '@/core/geo/coordinates';

interface PinPickerProps {
  initialPin: Coordinates | null;
  onConfirm: (pin: Coordinates) => void;
  /** Also called after `onConfirm`. */
  onClose: () => void;
}

export const PinPicker: FC<PinPickerProps> = () => null;
