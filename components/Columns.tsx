import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/useFontScale';

interface ColumnsProps {
  children: ReactNode;
  /** The relative width of each child. The default is equal widths. */
  weights?: number[];
}

/** Lays its children out side by side, and stacks them at large text sizes. */
export function Columns({ children, weights = [] }: ColumnsProps): ReactElement {
  const isLargeText = useIsLargeText();
  if (isLargeText) return <View style={styles.stack}>{children}</View>;

  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child, index) => child && <View style={{ flex: weights[index] ?? 1 }}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  stack: { gap: SPACING.sm },
});
