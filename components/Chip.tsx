import type { ReactElement } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { ICON_SIZE, MIN_TOUCH_TARGET, PRESSED_OPACITY, RADIUS, SPACING } from '@/constants/layout';
import { useDiaryTheme } from '@/context/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Replaces Paper's `Chip`, which truncates. The touch target is taller than the visible chip. */
export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
  accessibilityLabel = label,
  style,
}: ChipProps): ReactElement {
  const { colors } = useDiaryTheme();
  const contentColor = isSelected ? 'primary' : 'onSurface';
  const surfaceStyle = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer }
    : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };

  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && styles.pressed, style]}
    >
      <View style={[styles.chip, surfaceStyle]}>
        {icon && <Icon name={icon} size={ICON_SIZE.sm} color={contentColor} />}
        <Typography color={contentColor} isBold={isSelected}>
          {label}
        </Typography>
        {trailingIcon && <Icon name={trailingIcon} size={ICON_SIZE.sm} color={contentColor} />}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_TARGET, maxWidth: '100%', paddingVertical: SPACING.xs },
  pressed: { opacity: PRESSED_OPACITY },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_TARGET - 2 * SPACING.xs,
    paddingHorizontal: SPACING.sm + 2,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
});
