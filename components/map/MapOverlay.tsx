import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

interface MapOverlayProps {
  top?: ReactNode;
  bottom?: ReactNode;
  bottomInset?: number;
}

/** Lays controls over the top and bottom edges of a map. Touches between them reach the map. */
export function MapOverlay({ top, bottom, bottomInset = 0 }: MapOverlayProps): ReactElement {
  return (
    <View style={[styles.overlay, { bottom: bottomInset }]}>
      {top}
      <View style={styles.spacer} />
      {bottom}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, padding: SPACING.md, pointerEvents: 'box-none' },
  spacer: { flexGrow: 1, minHeight: SPACING.md, pointerEvents: 'none' },
});
