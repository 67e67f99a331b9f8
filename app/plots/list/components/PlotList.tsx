import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlotRow } from '@/components/plots/PlotRow';
import { SPACING } from '@/constants/layout';
import type { Coordinates } from '@/core/geo/coordinates';
import type { PlotSummary } from '@/core/plots/plot';

import { NoMatchingPlots } from './NoMatchingPlots';
import { PlotFilterBar } from './PlotFilterBar';
import type { PlotFilters } from '../hooks/usePlotFilters';

interface PlotListProps {
  filters: PlotFilters;
  position: Coordinates | null;
  onOpenPlot: (plotId: string) => void;
}

export function PlotList({ filters, position, onOpenPlot }: PlotListProps): ReactElement {
  const listRef = useRef<FlashListRef<PlotSummary>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filters.sortOrder]);

  return (
    <FlashList
      ref={listRef}
      data={filters.visiblePlots}
      keyExtractor={(plot) => plot.id}
      renderItem={({ item: plot }) => (
        <View style={styles.item}>
          <PlotRow plot={plot} position={position} onPress={onOpenPlot} />
        </View>
      )}
      ListHeaderComponent={<PlotFilterBar filters={filters} isSortable />}
      ListEmptyComponent={
        <View style={styles.item}>
          <NoMatchingPlots filters={filters} />
        </View>
      }
      // By default a new first row is inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm + 2 },
});
