import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';

import { Typography } from '../Typography';
import { Overlay } from './Overlay';

interface DialogProps {
  title: string;
  onClose: () => void;
  /** The body, followed by a `ButtonRow`. */
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function Dialog({ title, onClose, children }: DialogProps): ReactElement {
  return (
    <Overlay label={title} placement="center" onClose={onClose} style={styles.dialog}>
      <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
        <Typography role="heading" variant="heading">
          {title}
        </Typography>
        {children}
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { marginHorizontal: SPACING.lg, borderRadius: RADIUS.pill },
  content: { gap: SPACING.lg, padding: SPACING.xl },
});
