import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStackNavigation } from '@/app/navigation/routes';
import { PlotsMap } from '@/app/plots/map/PlotsMap';
import { Screen } from '@/components/screen/Screen';
import { TabHeader } from '@/components/screen/TabHeader';
import { filterPlots } from '@/core/plots/filterPlots';
import type { PlotSummary } from '@/core/plots/plot';
import { joinDetails } from '@/core/text/joinDetails';
import { usePosition } from '@/hooks/usePosition';

import { NewPlotActions } from './NewPlotActions';
import { PlotFilterBar } from './PlotFilterBar';
import { PlotList } from './PlotList';
import { type ViewMode, ViewModeToggle } from './ViewModeToggle';
import { usePlotFilters } from '../hooks/usePlotFilters';

interface PlotBrowserProps {
  plots: PlotSummary[];
}

/** The Plots screen of a diary that has plots. */
export function PlotBrowser({ plots }: PlotBrowserProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const position = usePosition();
  const filters = usePlotFilters(plots, position);
  const [viewMode, setViewMode] = useState<ViewMode>('list');

  const subtitle = useMemo(() => {
    const draftCount = filterPlots(plots, 'draft').length;
    return joinDetails([
      t('plotList.plotCount', { count: filterPlots(plots, 'current').length }),
      draftCount > 0 && t('plotList.draftCount', { count: draftCount }),
    ]);
  }, [plots, t]);

  const handleOpenPlot = useCallback(
    (plotId: string) => navigation.navigate('PlotDetail', { plotId }),
    [navigation],
  );

  const header = (
    <TabHeader title={t('tabs.plots')} subtitle={subtitle}>
      <ViewModeToggle viewMode={viewMode} onChange={setViewMode} />
    </TabHeader>
  );

  return (
    <Screen header={header} footer={<NewPlotActions />}>
      {viewMode === 'list' ? (
        <PlotList filters={filters} position={position} onOpenPlot={handleOpenPlot} />
      ) : (
        <PlotsMap
          plots={filters.visiblePlots}
          position={position}
          filterBar={<PlotFilterBar filters={filters} isSortable={false} />}
          onOpenPlot={handleOpenPlot}
        />
      )}
    </Screen>
  );
}
