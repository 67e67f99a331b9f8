import type { ReactElement } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { PRESSED_OPACITY } from '@/constants/layout';

import { StoredImage } from './StoredImage';

interface ImageButtonProps {
  filePath: string;
  label: string;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

/** Dims when pressed, because the image would cover a ripple. */
export function ImageButton({ filePath, label, onPress, style }: ImageButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => pressed && { opacity: PRESSED_OPACITY }}
    >
      <StoredImage filePath={filePath} style={style} />
    </Pressable>
  );
}
