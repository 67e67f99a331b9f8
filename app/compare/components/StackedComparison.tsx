import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { PageContent } from '@/components/screen/PageContent';
import { Typography } from '@/components/Typography';
import { SPACING } from '@/constants/layout';
import type { PlotSummary } from '@/core/plots/plot';
import { joinDetails } from '@/core/text/joinDetails';
import { usePlotTexts } from '@/hooks/usePlotTexts';

import { AttributeRow } from './AttributeRow';
import { CellValue } from './CellValue';
import { PlotHeader } from './PlotHeader';
import type { ComparisonCell, ComparisonRow } from '../hooks/useComparisonRows';

interface StackedComparisonProps {
  plots: PlotSummary[];
  rows: ComparisonRow[];
}

interface StackedCellProps {
  cell: ComparisonCell;
}

/** The layout for large text: one card for each attribute, which lists the value of each plot. */
export function StackedComparison({ plots, rows }: StackedComparisonProps): ReactElement {
  return (
    <PageContent>
      {plots.map((plot) => (
        <PlotHeader key={plot.id} plot={plot} />
      ))}
      {rows.map((row) => (
        <Card key={row.label}>
          <AttributeRow row={row} style={styles.row}>
            <Typography variant="value" isBold>
              {row.label}
            </Typography>
            {row.cells.map((cell) => (
              <StackedCell key={cell.plot.id} cell={cell} />
            ))}
          </AttributeRow>
        </Card>
      ))}
    </PageContent>
  );
}

function StackedCell({ cell }: StackedCellProps): ReactElement {
  const { name, captureDate } = usePlotTexts(cell.plot);
  return (
    <View>
      <Typography variant="caption" color="onSurfaceVariant">
        {joinDetails([name, captureDate])}
      </Typography>
      <CellValue cell={cell} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, padding: SPACING.md },
});
