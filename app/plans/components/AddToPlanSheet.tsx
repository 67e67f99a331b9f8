import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { ErrorView } from '@/components/states/ErrorView';
import { useShowSnackbar } from '@/context/SnackbarContext';
import { listPlotIds, type PlanDetail } from '@/core/plans/planDetail';
import { sortPlans } from '@/core/plans/planSchedule';
import { useDisclosure } from '@/hooks/useDisclosure';
import { usePlot } from '@/hooks/usePlot';

import { NewPlanDialog } from './NewPlanDialog';
import { PlanChoiceRow } from './PlanChoiceRow';
import { RemoveStopDialog } from './RemoveStopDialog';
import { useAddStops } from '../hooks/useAddStops';
import { usePlans } from '../hooks/usePlans';
import { useToday } from '../hooks/useToday';

interface AddToPlanSheetProps {
  plotId: string;
  onClose: () => void;
}

export function AddToPlanSheet({ plotId, onClose }: AddToPlanSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const { data: plot } = usePlot(plotId);
  const plansQuery = usePlans();
  const plans = sortPlans(plansQuery.data ?? [], useToday());
  const newPlanDialog = useDisclosure();
  const [uncheckedPlan, setUncheckedPlan] = useState<PlanDetail | null>(null);

  function showAddedMessage(planName: string): void {
    showSnackbar(t('plotPlans.added', { name: planName }));
  }

  const addStops = useAddStops([plotId], (plan) => showAddedMessage(plan.name));

  function handleCheck(plan: PlanDetail): void {
    addStops.run(plan);
    onClose();
  }

  if (plansQuery.isPending) return null;
  if (uncheckedPlan && plot) {
    return <RemoveStopDialog plan={uncheckedPlan} plot={plot} onClose={onClose} />;
  }
  if (newPlanDialog.isOpen) {
    return (
      <NewPlanDialog
        plans={plans}
        plotIds={[plotId]}
        onCreated={(_planId, name) => showAddedMessage(name)}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet title={t('plotPlans.addToPlan')} onClose={onClose}>
      {plansQuery.isError ? (
        <ErrorView onRetry={plansQuery.refetch} />
      ) : (
        <ScrollView>
          <ListRow
            icon="plus"
            iconColor="primary"
            label={t('plan.new')}
            labelColor="primary"
            onPress={newPlanDialog.open}
          />
          {plans.map((plan) => {
            const hasPlot = listPlotIds(plan).includes(plotId);
            return (
              <PlanChoiceRow
                key={plan.id}
                plan={plan}
                isChecked={hasPlot}
                onPress={hasPlot ? setUncheckedPlan : handleCheck}
              />
            );
          })}
        </ScrollView>
      )}
    </BottomSheet>
  );
}
