import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { ICON_SIZE, MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/layout';
import { useDiaryTheme } from '@/context/ThemeContext';
import { useIsExtraLargeText, useIsLargeText } from '@/hooks/useFontScale';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type ButtonVariant = 'filled' | 'outlined' | 'destructive';
type ButtonColors = Record<'background' | 'border' | 'content', ColorToken>;

const BUTTON_COLORS: Record<ButtonVariant | 'disabled', ButtonColors> = {
  filled: { background: 'primary', border: 'primary', content: 'onPrimary' },
  outlined: { background: 'surface', border: 'primary', content: 'primary' },
  destructive: { background: 'error', border: 'error', content: 'onError' },
  disabled: { background: 'surfaceVariant', border: 'surfaceVariant', content: 'onSurfaceVariant' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: ButtonVariant;
  /** Shows progress and ignores taps. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Shows only `icon`. Screen readers still read `label`. */
  isIconOnly?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Replaces Paper's `Button`, which truncates its label to one line. */
export function Button({
  label,
  onPress,
  icon,
  variant = 'filled',
  isBusy = false,
  isDisabled = false,
  isIconOnly = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useDiaryTheme();
  const hasRoomForIcon = !useIsLargeText() || isIconOnly;
  const labelVariant = useIsExtraLargeText() ? 'body' : 'value';
  const { background, border, content } = BUTTON_COLORS[isDisabled ? 'disabled' : variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && icon && hasRoomForIcon && (
        <Icon name={icon} size={ICON_SIZE.md} color={content} />
      )}
      {!isIconOnly && (
        <Typography variant={labelVariant} color={content} isBold isCentred>
          {label}
        </Typography>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_TARGET + SPACING.xs,
    minWidth: MIN_TOUCH_TARGET + SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
});
