import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';

import { CARD_SHADOW, RADIUS, SPACING } from '@/constants/layout';
import { useDiaryTheme } from '@/context/ThemeContext';

interface CardProps {
  children: ReactNode;
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A white card. Separate the rows inside one with `RowDivider`. */
export function Card({ children, isPadded = false, style }: CardProps): ReactElement {
  const { colors } = useDiaryTheme();
  return (
    <View
      style={[styles.card, isPadded && styles.padded, { backgroundColor: colors.surface }, style]}
    >
      {children}
    </View>
  );
}

export function RowDivider(): ReactElement {
  return <Divider bold />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, boxShadow: CARD_SHADOW, overflow: 'hidden' },
  padded: { padding: SPACING.lg },
});
