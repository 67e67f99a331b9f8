import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, SPACING } from '@/constants/layout';

import { type TextAction, TextButton } from './TextButton';
import { Typography } from './Typography';

interface SectionProps {
  title: string;
  action?: TextAction;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Typography role="heading" variant="heading">
          {title}
        </Typography>
        {action && <TextButton {...action} />}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -SPACING.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    minHeight: MIN_TOUCH_TARGET,
  },
  content: { gap: SPACING.sm },
});
