import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowDivider } from '../Card';
import { BottomInset } from './BottomInset';
import { ScreenSnackbar } from './ScreenSnackbar';

interface ScreenProps {
  /** A `TabHeader` or `StackHeader`. */
  header: ReactNode;
  /** An `ActionBar`. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  return (
    <View style={styles.fill}>
      {header}
      <View style={styles.fill}>
        {children}
        <ScreenSnackbar />
      </View>
      {footer || (
        <>
          <RowDivider />
          <BottomInset />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
