import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { Card, RowDivider } from '@/components/Card';
import { Typography } from '@/components/Typography';
import { SPACING } from '@/constants/layout';
import { FONT_SIZE } from '@/constants/typography';
import { estimateWordWidthEm } from '@/core/compare/estimateWordWidthEm';
import type { PlotSummary } from '@/core/plots/plot';
import { useFontScale } from '@/hooks/useFontScale';

import { AttributeRow } from './AttributeRow';
import { CellValue } from './CellValue';
import { PlotHeader } from './PlotHeader';
import type { ComparisonRow } from '../hooks/useComparisonRows';

/** Fits a price of 15 digits. A longer word breaks. */
const MAX_WORD_WIDTH_EM = 13;

interface ComparisonTableProps {
  plots: PlotSummary[];
  rows: ComparisonRow[];
}

/** One column for each plot. It scrolls horizontally rather than break a price or a word. */
export function ComparisonTable({ plots, rows }: ComparisonTableProps): ReactElement {
  const minWidth = getMinTableWidth({ plots, rows }, useFontScale());
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.set(Math.max(0, contentOffset.x));
  });
  const stickyStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollOffset.get() }] }));

  return (
    <Animated.ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      onScroll={handleScroll}
      contentContainerStyle={styles.content}
    >
      <View style={[styles.table, { width: minWidth }]}>
        <View style={styles.headers}>
          {plots.map((plot) => (
            <PlotHeader key={plot.id} plot={plot} style={styles.header} />
          ))}
        </View>
        <Card>
          {rows.map((row, rowIndex) => (
            <Fragment key={row.label}>
              {rowIndex > 0 && <RowDivider />}
              <AttributeRow row={row} style={styles.row}>
                <Animated.View style={[styles.label, stickyStyle]}>
                  <Typography variant="caption" color="onSurfaceVariant">
                    {row.label}
                  </Typography>
                </Animated.View>
                <View style={styles.cells}>
                  {row.cells.map((cell) => (
                    <View key={cell.plot.id} style={styles.cell}>
                      <CellValue cell={cell} />
                    </View>
                  ))}
                </View>
              </AttributeRow>
            </Fragment>
          ))}
        </Card>
      </View>
    </Animated.ScrollView>
  );
}

function getMinTableWidth({ plots, rows }: ComparisonTableProps, fontScale: number): number {
  const names = plots.map(({ name }) => name);
  const values = rows.flatMap(({ cells }) => cells.map(({ text }) => text));
  const wordWidthEm = estimateWordWidthEm([...names, ...values].join(' '));
  const textWidth = Math.min(wordWidthEm, MAX_WORD_WIDTH_EM) * FONT_SIZE.body * fontScale;
  return plots.length * (textWidth + SPACING.sm) + SPACING.sm;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  table: { flexGrow: 1, gap: SPACING.sm },
  headers: { flexDirection: 'row', gap: SPACING.sm },
  header: { flex: 1 },
  row: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.xs + 2 },
  label: { paddingLeft: SPACING.sm },
  cells: { flexDirection: 'row' },
  cell: { flex: 1, paddingLeft: SPACING.sm },
});
