import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { ColorToken } from '@/constants/colors';
import { ICON_SIZE } from '@/constants/layout';
import { useDiaryTheme } from '@/context/ThemeContext';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Hidden from screen readers: the control or text next to it carries the meaning. */
export function Icon({
  name,
  size = ICON_SIZE.lg,
  color = 'onSurfaceVariant',
}: IconProps): ReactElement {
  const { colors } = useDiaryTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
