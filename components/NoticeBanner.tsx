import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ICON_SIZE, MIN_TOUCH_TARGET, SPACING } from '@/constants/layout';
import { useDiaryTheme } from '@/context/ThemeContext';

import { Icon, type IconName } from './Icon';
import { type TextAction, TextButton } from './TextButton';
import { Typography } from './Typography';

interface NoticeBannerProps {
  tone: 'primary' | 'warning' | 'error';
  icon: IconName;
  message: string;
  action?: TextAction;
}

/** A full-width tinted line: blue for information, amber for a permission, red for an error. */
export function NoticeBanner({ tone, icon, message, action }: NoticeBannerProps): ReactElement {
  const { colors } = useDiaryTheme();
  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Container`] }]}>
      <View style={styles.message}>
        <Icon name={icon} size={ICON_SIZE.md} color={tone} />
        <Typography role="alert" aria-live="polite" color={tone}>
          {message}
        </Typography>
      </View>
      {action && <TextButton {...action} color={tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
  },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: SPACING.sm,
  },
});
