import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useDiaryTheme } from '@/context/ThemeContext';

import { ButtonRow } from '../ButtonRow';
import { BottomInset } from './BottomInset';

/** The white bar that holds a screen's primary buttons. */
export function ActionBar({ children }: PropsWithChildren): ReactElement {
  const { colors } = useDiaryTheme();
  return (
    <View
      style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
    >
      <ButtonRow>{children}</ButtonRow>
      <BottomInset />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm + 2, borderTopWidth: 1 },
});
