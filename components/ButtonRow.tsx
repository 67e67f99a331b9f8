import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/useFontScale';

/** Buttons that share the width. They stack at large text sizes, or when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  const cellStyle = useIsLargeText() ? styles.stackedCell : styles.cell;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
  stackedCell: { width: '100%' },
});
