import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADIUS, ROUND_TOUCH_TARGET, SPACING } from '@/constants/layout';
import { MAP_CONTROL_SHADOW } from '@/constants/mapColors';
import { useDiaryTheme } from '@/context/ThemeContext';

import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

interface MapButtonProps {
  icon: IconName;
  label: string;
  /** Makes the button a switch. */
  isChecked?: boolean;
  /** Shows progress and ignores taps. */
  isBusy?: boolean;
  onPress: () => void;
}

/** A raised button at the right edge of a `MapOverlay`. */
export function MapButton({
  icon,
  label,
  isChecked,
  isBusy = false,
  onPress,
}: MapButtonProps): ReactElement {
  const { colors } = useDiaryTheme();
  return (
    <Card style={styles.card}>
      <Touchable
        role={isChecked === undefined ? 'button' : 'switch'}
        aria-label={label}
        aria-checked={isChecked}
        aria-busy={isBusy}
        disabled={isBusy}
        onPress={onPress}
        style={[styles.button, isChecked && { backgroundColor: colors.primary }]}
      >
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon name={icon} color={isChecked ? 'onPrimary' : 'primary'} />
        )}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'flex-end', marginBottom: SPACING.sm, boxShadow: MAP_CONTROL_SHADOW },
  button: { ...ROUND_TOUCH_TARGET, borderRadius: RADIUS.card },
});
