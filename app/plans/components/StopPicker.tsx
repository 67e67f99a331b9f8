import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStackNavigation } from '@/app/navigation/routes';
import { Button } from '@/components/Button';
import { PlotChecklist } from '@/components/plots/PlotChecklist';
import { ActionBar } from '@/components/screen/ActionBar';
import { Screen } from '@/components/screen/Screen';
import { MAX_STOP_COUNT } from '@/core/plans/plan';
import { countStops, type PlanDetail } from '@/core/plans/planDetail';
import type { PlotSummary } from '@/core/plots/plot';

import { useAddStops } from '../hooks/useAddStops';

interface StopPickerProps {
  header: ReactNode;
  plan: PlanDetail;
  /** The plots that can be added. */
  plots: PlotSummary[];
}

export function StopPicker({ header, plan, plots }: StopPickerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const addStops = useAddStops(selectedIds, () => {
    if (navigation.isFocused()) navigation.goBack();
  });
  const count = selectedIds.length;

  function handleToggle(plotId: string): void {
    if (selectedIds.includes(plotId)) {
      setSelectedIds(selectedIds.filter((selectedId) => selectedId !== plotId));
    } else if (countStops(plan) + count < MAX_STOP_COUNT) {
      setSelectedIds([...selectedIds, plotId]);
    } else {
      addStops.showStopLimit();
    }
  }

  const footer = (
    <ActionBar>
      <Button
        icon="plus"
        label={count === 0 ? t('addStops.title') : t('addStops.confirm', { count })}
        isDisabled={count === 0}
        isBusy={addStops.isPending}
        onPress={() => addStops.run(plan)}
      />
    </ActionBar>
  );

  return (
    <Screen header={header} footer={footer}>
      <PlotChecklist plots={plots} selectedIds={selectedIds} onToggle={handleToggle} />
    </Screen>
  );
}
