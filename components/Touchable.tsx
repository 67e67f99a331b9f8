import type { ReactElement, ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A pressable area whose press feedback is clipped to its corners. Its default role is button. */
export function Touchable({ children, onPress, ...props }: TouchableProps): ReactElement {
  return (
    <TouchableRipple role="button" borderless onPress={() => onPress()} {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}
