import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen/Screen';
import { TabHeader } from '@/components/screen/TabHeader';
import { QueryFallback } from '@/components/states/QueryFallback';
import { usePlots } from '@/hooks/usePlots';

import { FirstRunView } from './components/FirstRunView';
import { PlotBrowser } from './components/PlotBrowser';

const PLACEHOLDER_HEIGHTS = [50, 40, 114, 114, 114, 114];

export function PlotsScreen(): ReactElement {
  const { t } = useTranslation();
  const plotsQuery = usePlots();

  if (plotsQuery.isSuccess && plotsQuery.data.length > 0)
    return <PlotBrowser plots={plotsQuery.data} />;
  return (
    <Screen header={<TabHeader title={t('tabs.plots')} />}>
      {plotsQuery.isSuccess ? (
        <FirstRunView />
      ) : (
        <QueryFallback query={plotsQuery} blockHeights={PLACEHOLDER_HEIGHTS} />
      )}
    </Screen>
  );
}
