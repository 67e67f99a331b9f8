import { useDeferredValue, useMemo, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useSettings, useUpdateSettings } from '@/context/SettingsContext';
import type { Coordinates } from '@/core/geo/coordinates';
import { filterPlots, type StatusFilter } from '@/core/plots/filterPlots';
import type { PlotSummary } from '@/core/plots/plot';
import { sortPlots } from '@/core/plots/sortPlots';
import type { SortOrder } from '@/core/settings/settings';
import { usePlotSearch } from '@/hooks/usePlotSearch';

export interface PlotFilters {
  /** The result of the search, filter and sort order, which the list and the map both show. */
  visiblePlots: PlotSummary[];
  searchText: string;
  statusFilter: StatusFilter;
  sortOrder: SortOrder;
  setSearchText: (searchText: string) => void;
  setStatusFilter: (statusFilter: StatusFilter) => void;
  setSortOrder: (sortOrder: SortOrder) => void;
}

export function usePlotFilters(plots: PlotSummary[], position: Coordinates | null): PlotFilters {
  const { positionService } = useServices();
  const { sortOrder, currency } = useSettings();
  const updateSettings = useUpdateSettings();
  const [searchText, setSearchText] = useState('');
  const [statusFilter, setStatusFilter] = useState<StatusFilter>('current');

  const sortedPlots = useMemo(
    () => sortPlots(filterPlots(plots, statusFilter), { sortOrder, currency, position }),
    [currency, plots, position, sortOrder, statusFilter],
  );
  const visiblePlots = usePlotSearch(sortedPlots, useDeferredValue(searchText));

  function setSortOrder(nextSortOrder: SortOrder): void {
    // The order applies even if it cannot be stored for the next launch.
    updateSettings({ sortOrder: nextSortOrder }).catch(() => {});
    if (nextSortOrder === 'distance') void positionService.requestFix();
  }

  return {
    visiblePlots,
    searchText,
    statusFilter,
    sortOrder,
    setSearchText,
    setStatusFilter,
    setSortOrder,
  };
}
