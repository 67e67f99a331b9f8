import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/screen/ActionBar';
import { SPACING } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/useFontScale';

import { PasteLinkButton, QuickCaptureButton } from './NewPlotButtons';

/** Stays on one row at large text sizes, where two stacked buttons would leave the list no room. */
export function NewPlotActions(): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <ActionBar>
      <View style={styles.row}>
        <PasteLinkButton isIconOnly={isLargeText} style={!isLargeText && styles.button} />
        <QuickCaptureButton style={styles.button} />
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
