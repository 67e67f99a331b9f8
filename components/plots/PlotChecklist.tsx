import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { PlotSummary } from '@/core/plots/plot';
import { usePlotSearch } from '@/hooks/usePlotSearch';
import { usePosition } from '@/hooks/usePosition';

import { PlotCheckRow } from './PlotCheckRow';
import { SearchField } from '../fields/SearchField';
import { MessageBlock } from '../states/MessageView';

interface PlotChecklistProps {
  plots: PlotSummary[];
  selectedIds: string[];
  onToggle: (plotId: string) => void;
}

/** A searchable list from which several plots are chosen. */
export function PlotChecklist({ plots, selectedIds, onToggle }: PlotChecklistProps): ReactElement {
  const { t } = useTranslation();
  const position = usePosition();
  const [searchText, setSearchText] = useState('');
  const matchingPlots = usePlotSearch(plots, searchText);

  function handleToggle(plotId: string): void {
    // After a search, the keyboard covers the action bar and the snackbar.
    Keyboard.dismiss();
    onToggle(plotId);
  }

  return (
    <FlashList
      data={matchingPlots}
      keyExtractor={(plot) => plot.id}
      renderItem={({ item: plot }) => (
        <View style={styles.item}>
          <PlotCheckRow
            plot={plot}
            position={position}
            isSelected={selectedIds.includes(plot.id)}
            onToggle={() => handleToggle(plot.id)}
          />
        </View>
      )}
      ListHeaderComponent={
        <SearchField label={t('plotList.search')} value={searchText} onChangeText={setSearchText} />
      }
      ListEmptyComponent={
        <MessageBlock
          artwork="magnify"
          title={t('plotList.noMatchTitle')}
          message={t('search.noMatch')}
        />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  item: { paddingTop: SPACING.sm },
});
