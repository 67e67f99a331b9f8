import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Typography } from '@/components/Typography';
import { ICON_SIZE, MIN_TOUCH_TARGET, SPACING } from '@/constants/layout';
import { useDiaryTheme } from '@/context/ThemeContext';
import { useFontScale } from '@/hooks/useFontScale';

const BADGE_SIZE = 28;

interface StopHandleProps {
  /** Null for a stop without a location, which cannot be dragged. */
  stopNumber: number | null;
  onDrag?: () => void;
}

/** The grip and the number. Screen readers get both through the row's label and actions. */
export function StopHandle({ stopNumber, onDrag }: StopHandleProps): ReactElement {
  const { colors } = useDiaryTheme();
  const size = BADGE_SIZE * Math.max(1, useFontScale());
  const badgeStyle = [styles.badge, { minWidth: size, minHeight: size, borderRadius: size / 2 }];

  if (stopNumber === null) {
    return (
      <View aria-hidden style={[styles.handle, styles.withoutGrip]}>
        <View style={[badgeStyle, { backgroundColor: colors.surfaceVariant }]}>
          <Icon name="map-marker-off-outline" size={size * 0.6} />
        </View>
      </View>
    );
  }
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderGrant={onDrag}
      style={styles.handle}
    >
      <Icon name="drag-vertical" color="outline" />
      <View style={[badgeStyle, { backgroundColor: colors.primary }]}>
        <Typography color="onPrimary" isBold selectable={false}>
          {stopNumber}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    minHeight: MIN_TOUCH_TARGET,
    paddingRight: SPACING.xs,
  },
  withoutGrip: { paddingLeft: ICON_SIZE.lg },
  badge: { alignItems: 'center', justifyContent: 'center' },
});
