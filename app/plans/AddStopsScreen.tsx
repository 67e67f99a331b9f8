import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { PasteLinkButton } from '@/app/plots/list/components/NewPlotButtons';
import { Screen } from '@/components/screen/Screen';
import { StackHeader } from '@/components/screen/StackHeader';
import { MessageView } from '@/components/states/MessageView';
import { QueryFallback } from '@/components/states/QueryFallback';
import { listPlotIds } from '@/core/plans/planDetail';
import { filterPlots } from '@/core/plots/filterPlots';
import { usePlots } from '@/hooks/usePlots';

import { StopPicker } from './components/StopPicker';
import { usePlan } from './hooks/usePlans';

const PLACEHOLDER_HEIGHTS = [50, 80, 80, 80, 80];

export function AddStopsScreen({ route }: ScreenProps<'AddStops'>): ReactElement {
  const { t } = useTranslation();
  const planQuery = usePlan(route.params.planId);
  const plotsQuery = usePlots();
  const plan = planQuery.data;
  const header = <StackHeader title={t('addStops.title')} leaveAction="close" />;

  if (!plan || !plotsQuery.isSuccess) {
    return (
      <Screen header={header}>
        <QueryFallback query={plan ? plotsQuery : planQuery} blockHeights={PLACEHOLDER_HEIGHTS} />
      </Screen>
    );
  }

  const stopPlotIds = new Set(listPlotIds(plan));
  const plots = filterPlots(plotsQuery.data, 'current').filter(({ id }) => !stopPlotIds.has(id));

  if (plots.length > 0) return <StopPicker header={header} plan={plan} plots={plots} />;
  return (
    <Screen header={header}>
      <MessageView
        artwork="map-marker-plus-outline"
        title={t('addStops.emptyTitle')}
        message={t('addStops.emptyMessage')}
      >
        <PasteLinkButton />
      </MessageView>
    </Screen>
  );
}
