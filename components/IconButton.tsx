import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { ROUND_TOUCH_TARGET } from '@/constants/layout';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorToken;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'onSurface',
  style,
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[ROUND_TOUCH_TARGET, style]}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
