import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStackNavigation } from '@/app/navigation/routes';
import { Button } from '@/components/Button';
import { PlotChecklist } from '@/components/plots/PlotChecklist';
import { ActionBar } from '@/components/screen/ActionBar';
import { Screen } from '@/components/screen/Screen';
import { StackHeader } from '@/components/screen/StackHeader';
import { QueryFallback } from '@/components/states/QueryFallback';
import { useShowSnackbar } from '@/context/SnackbarContext';
import { MAX_COMPARED_PLOT_COUNT, MIN_COMPARED_PLOT_COUNT } from '@/core/compare/comparePlots';
import { filterPlots } from '@/core/plots/filterPlots';
import { usePlots } from '@/hooks/usePlots';

import { TooFewPlotsView } from './components/TooFewPlotsView';

const PLACEHOLDER_HEIGHTS = [50, 80, 80, 80, 80];
const COUNT_LIMITS = { min: MIN_COMPARED_PLOT_COUNT, max: MAX_COMPARED_PLOT_COUNT };

export function ComparePickerScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showSnackbar = useShowSnackbar();
  const plotsQuery = usePlots();
  const plots = useMemo(() => filterPlots(plotsQuery.data ?? [], 'current'), [plotsQuery.data]);
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  // A checked plot can be deleted or archived from a screen above this one.
  const plotIds = checkedIds.filter((plotId) => plots.some(({ id }) => id === plotId));
  const canCompare = plotIds.length >= MIN_COMPARED_PLOT_COUNT;

  function handleToggle(plotId: string): void {
    if (plotIds.includes(plotId)) setCheckedIds(plotIds.filter((id) => id !== plotId));
    else if (plotIds.length < MAX_COMPARED_PLOT_COUNT) setCheckedIds([...plotIds, plotId]);
    else showSnackbar(t('compare.tooMany', COUNT_LIMITS));
  }

  function handleCompare(): void {
    showSnackbar(null);
    navigation.navigate('Compare', { plotIds });
  }

  const header = <StackHeader title={t('plotList.compare')} leaveAction="close" />;
  if (plots.length < MIN_COMPARED_PLOT_COUNT) {
    return (
      <Screen header={header}>
        {plotsQuery.isSuccess ? (
          <TooFewPlotsView title={t('compare.tooFewTitle')} message={t('compare.tooFewMessage')} />
        ) : (
          <QueryFallback query={plotsQuery} blockHeights={PLACEHOLDER_HEIGHTS} />
        )}
      </Screen>
    );
  }

  const buttonLabel = canCompare
    ? t('compare.comparePlots', { count: plotIds.length })
    : t('compare.choosePlots', COUNT_LIMITS);
  const footer = (
    <ActionBar>
      <Button label={buttonLabel} isDisabled={!canCompare} onPress={handleCompare} />
    </ActionBar>
  );
  return (
    <Screen header={header} footer={footer}>
      <PlotChecklist plots={plots} selectedIds={plotIds} onToggle={handleToggle} />
    </Screen>
  );
}
