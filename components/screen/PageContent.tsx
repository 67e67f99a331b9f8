import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

/** The page margins and the gap between cards, for the content of a scroll view. */
export function PageContent({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.content}>{children}</View>;
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.md },
});
