import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useStackNavigation } from '@/app/navigation/routes';
import { Chip } from '@/components/Chip';
import { SearchField } from '@/components/fields/SearchField';
import { LocationPermissionBanner } from '@/components/PermissionBanners';
import { SPACING } from '@/constants/layout';

import { SortChip } from './SortChip';
import type { PlotFilters } from '../hooks/usePlotFilters';

const STATUS_CHIPS = [
  { status: 'draft', labelKey: 'plotList.drafts' },
  { status: 'archived', labelKey: 'plotList.archived' },
] as const;

interface PlotFilterBarProps {
  filters: PlotFilters;
  /** False above the map, which has no order. */
  isSortable: boolean;
}

export function PlotFilterBar({ filters, isSortable }: PlotFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <View>
      {isSortable && filters.sortOrder === 'distance' && <LocationPermissionBanner />}
      <View style={styles.search}>
        <SearchField
          label={t('plotList.search')}
          value={filters.searchText}
          onChangeText={filters.setSearchText}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {isSortable && <SortChip sortOrder={filters.sortOrder} onChange={filters.setSortOrder} />}
        {STATUS_CHIPS.map(({ status, labelKey }) => (
          <Chip
            key={status}
            role="checkbox"
            label={t(labelKey)}
            isSelected={filters.statusFilter === status}
            onPress={() =>
              filters.setStatusFilter(filters.statusFilter === status ? 'current' : status)
            }
          />
        ))}
        <Chip label={t('plotList.compare')} onPress={() => navigation.navigate('ComparePicker')} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  chips: { gap: SPACING.xs + 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs + 2 },
});
