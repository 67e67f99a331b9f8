import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStackNavigation } from '@/app/navigation/routes';
import { Button } from '@/components/Button';
import { ActionBar } from '@/components/screen/ActionBar';
import { Screen } from '@/components/screen/Screen';
import { TabHeader } from '@/components/screen/TabHeader';
import { MessageView } from '@/components/states/MessageView';
import { QueryFallback } from '@/components/states/QueryFallback';
import { groupPlans } from '@/core/plans/planSchedule';
import { useDisclosure } from '@/hooks/useDisclosure';

import { NewPlanDialog } from './components/NewPlanDialog';
import { PlanList } from './components/PlanList';
import { usePlanList } from './hooks/usePlanList';
import { useToday } from './hooks/useToday';

const PLACEHOLDER_HEIGHTS = [142, 142, 142];

export function PlansScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const newPlanDialog = useDisclosure();
  const plansQuery = usePlanList();
  const plans = plansQuery.isSuccess ? plansQuery.data : [];
  const { upcomingPlans, pastPlans } = groupPlans(plans, useToday());
  const hasPlans = plans.length > 0;

  function handleOpenPlan(planId: string): void {
    navigation.navigate('PlanDetail', { planId });
  }

  const count = upcomingPlans.length;
  const subtitle = count > 0 ? t('planList.upcomingCount', { count }) : undefined;
  const newPlanButton = <Button icon="plus" label={t('plan.new')} onPress={newPlanDialog.open} />;

  return (
    <Screen
      header={<TabHeader title={t('tabs.plans')} subtitle={subtitle} />}
      footer={hasPlans && <ActionBar>{newPlanButton}</ActionBar>}
    >
      {!plansQuery.isSuccess && (
        <QueryFallback query={plansQuery} blockHeights={PLACEHOLDER_HEIGHTS} />
      )}
      {plansQuery.isSuccess && !hasPlans && (
        <MessageView
          artwork="map-marker-path"
          title={t('planList.emptyTitle')}
          message={t('planList.emptyMessage')}
        >
          {newPlanButton}
        </MessageView>
      )}
      {hasPlans && (
        <PlanList upcomingPlans={upcomingPlans} pastPlans={pastPlans} onOpenPlan={handleOpenPlan} />
      )}
      {newPlanDialog.isOpen && (
        <NewPlanDialog plans={plans} onCreated={handleOpenPlan} onClose={newPlanDialog.close} />
      )}
    </Screen>
  );
}
