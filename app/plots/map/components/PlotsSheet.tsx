import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/overlays/BottomSheet';
import { PlotRow } from '@/components/plots/PlotRow';
import { SPACING } from '@/constants/layout';
import { useDiaryTheme } from '@/context/ThemeContext';
import type { Coordinates } from '@/core/geo/coordinates';
import type { PlotSummary } from '@/core/plots/plot';

interface PlotsSheetProps {
  plots: PlotSummary[];
  position: Coordinates | null;
  onOpenPlot: (plotId: string) => void;
  onClose: () => void;
}

/** Lists the plots that a card on the map cannot show. */
export function PlotsSheet({
  plots,
  position,
  onOpenPlot,
  onClose,
}: PlotsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useDiaryTheme();

  function handlePress(plotId: string): void {
    onClose();
    onOpenPlot(plotId);
  }

  return (
    <BottomSheet title={t('plotList.plotCount', { count: plots.length })} onClose={onClose}>
      <FlatList
        data={plots}
        renderItem={({ item }) => <PlotRow plot={item} position={position} onPress={handlePress} />}
        style={{ backgroundColor: colors.background }}
        contentContainerStyle={styles.rows}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.sm, padding: SPACING.lg },
});
