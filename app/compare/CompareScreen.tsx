import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/screen/Screen';
import { StackHeader } from '@/components/screen/StackHeader';
import { QueryFallback } from '@/components/states/QueryFallback';
import { MIN_COMPARED_PLOT_COUNT } from '@/core/compare/comparePlots';
import { useSharePlots } from '@/hooks/useSharePlots';

import { Comparison } from './components/Comparison';
import { TooFewPlotsView } from './components/TooFewPlotsView';
import { useComparedPlots } from './hooks/useComparedPlots';

const PLACEHOLDER_HEIGHTS = [140, 480];

export function CompareScreen({ route }: ScreenProps<'Compare'>): ReactElement {
  const { t } = useTranslation();
  const sharePlots = useSharePlots();
  const plotsQuery = useComparedPlots(route.params.plotIds);
  const plots = plotsQuery.isSuccess ? plotsQuery.data : [];

  if (plots.length < MIN_COMPARED_PLOT_COUNT) {
    return (
      <Screen header={<StackHeader title={t('plotList.compare')} />}>
        {plotsQuery.isSuccess ? (
          <TooFewPlotsView
            title={t('compare.deletedTitle')}
            message={t('compare.deletedMessage')}
          />
        ) : (
          <QueryFallback query={plotsQuery} blockHeights={PLACEHOLDER_HEIGHTS} />
        )}
      </Screen>
    );
  }

  const header = (
    <StackHeader title={t('plotList.compare')}>
      <IconButton
        icon="share-variant-outline"
        label={t('plotDetail.share')}
        onPress={() => sharePlots(plots)}
      />
    </StackHeader>
  );
  return (
    <Screen header={header}>
      <Comparison plots={plots} />
    </Screen>
  );
}
