import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/layout';
import { joinDetails } from '@/core/text/joinDetails';
import { useIsExtraLargeText } from '@/hooks/useFontScale';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface ListRowProps extends AccessibilityProps {
  label: string;
  icon?: IconName;
  iconColor?: ColorToken;
  labelColor?: ColorToken;
  /** Secondary text under the label. */
  description?: string | null;
  /** Secondary text at the end of the row. It moves under the label when both do not fit. */
  value?: string | null;
  /** A control in place of `value`, for a row without `onPress`. */
  accessory?: ReactNode;
  trailingIcon?: IconName;
  onPress?: () => void;
}

/** An icon-led row in a card or sheet. */
export function ListRow({
  label,
  icon,
  iconColor = 'accent',
  labelColor,
  description = null,
  value = null,
  accessory,
  trailingIcon,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const isExtraLargeText = useIsExtraLargeText();
  // The icon of a checkbox or radio row shows its state, so it always stays.
  const isIconShown = !isExtraLargeText || 'aria-checked' in accessibilityProps;
  const content = (
    <>
      {icon && isIconShown && <Icon name={icon} color={iconColor} />}
      <View style={styles.texts}>
        <View style={styles.labels}>
          <Typography variant={isExtraLargeText ? 'body' : 'value'} color={labelColor}>
            {label}
          </Typography>
          {description !== null && (
            <Typography variant="caption" color="onSurfaceVariant">
              {description}
            </Typography>
          )}
        </View>
        {value !== null && <Typography color="onSurfaceVariant">{value}</Typography>}
        {accessory}
      </View>
      {trailingIcon && <Icon name={trailingIcon} />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={joinDetails([label, description, value], ', ')}
      onPress={onPress}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_TARGET + SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  labels: { maxWidth: '100%' },
});
