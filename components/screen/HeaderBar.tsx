import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_SHADOW, SPACING } from '@/constants/layout';
import { useDiaryTheme } from '@/context/ThemeContext';

export function HeaderBar({ children }: PropsWithChildren): ReactElement {
  const { colors } = useDiaryTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="banner"
      style={[styles.bar, { backgroundColor: colors.surface, paddingTop: insets.top + SPACING.xs }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    boxShadow: CARD_SHADOW,
  },
});
