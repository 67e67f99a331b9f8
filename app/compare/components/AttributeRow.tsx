import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { joinDetails } from '@/core/text/joinDetails';
import { formatPlotName } from '@/locales/formatPlotName';

import type { ComparisonRow } from '../hooks/useComparisonRows';

interface AttributeRowProps {
  row: ComparisonRow;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Groups the cells of `row`, so that a screen reader reads each value with the name of its plot. */
export function AttributeRow({ row, style, children }: AttributeRowProps): ReactElement {
  const { t } = useTranslation();
  const cellLabels = row.cells.map(({ plot, text, caption, isBest }) =>
    joinDetails(
      [
        formatPlotName(t, plot.name),
        text ?? t('form.notSet'),
        caption,
        isBest && t('compare.best'),
      ],
      ', ',
    ),
  );

  return (
    <View accessible role="group" aria-label={[row.label, ...cellLabels].join('. ')} style={style}>
      {children}
    </View>
  );
}
