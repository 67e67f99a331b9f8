import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ICON_SIZE, SPACING } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/useFontScale';

import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface IconTextProps {
  icon: IconName;
  text: string;
}

/** A line of secondary text that is led by a small icon. */
export function IconText({ icon, text }: IconTextProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      <Icon name={icon} size={isLargeText ? ICON_SIZE.lg : ICON_SIZE.sm} />
      <Typography color="onSurfaceVariant">{text}</Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: SPACING.xs },
});
