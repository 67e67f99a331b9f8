import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { SPACING } from '@/constants/layout';
import { useDiaryTheme } from '@/context/ThemeContext';

interface CardSegmentProps {
  rowIndex: number;
  rowCount: number;
  isDragged?: boolean;
  children: ReactNode;
}

/** One list cell. Consecutive segments look like one card, and a dragged one like its own card. */
export function CardSegment({
  rowIndex,
  rowCount,
  isDragged = false,
  children,
}: CardSegmentProps): ReactElement {
  const { colors } = useDiaryTheme();
  const isJoinedAbove = !isDragged && rowIndex > 0;
  const isJoinedBelow = !isDragged && rowIndex < rowCount - 1;
  const backgroundColor = isDragged ? colors.primaryContainer : colors.surface;
  // Every segment has the border, so that a drag changes no row's height.
  const borderColor = isJoinedAbove ? colors.outlineVariant : backgroundColor;

  return (
    <Card
      style={[
        styles.segment,
        isJoinedAbove && styles.joinedAbove,
        isJoinedBelow && styles.joinedBelow,
        { backgroundColor, borderColor },
      ]}
    >
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  segment: { marginHorizontal: SPACING.lg, borderTopWidth: 1 },
  joinedAbove: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
