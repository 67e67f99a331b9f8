import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { Screen } from '@/components/screen/Screen';
import { StackHeader } from '@/components/screen/StackHeader';
import { QueryFallback } from '@/components/states/QueryFallback';

import { PlanDetailContent } from './components/PlanDetailContent';
import { usePlan } from './hooks/usePlans';

const PLACEHOLDER_HEIGHTS = [190, 270, 104];

export function PlanDetailScreen({ route }: ScreenProps<'PlanDetail'>): ReactElement {
  const { t } = useTranslation();
  const planQuery = usePlan(route.params.planId);

  if (planQuery.isSuccess && planQuery.data) {
    return <PlanDetailContent storedPlan={planQuery.data} />;
  }
  return (
    <Screen header={<StackHeader title={t('plan.title')} />}>
      <QueryFallback query={planQuery} blockHeights={PLACEHOLDER_HEIGHTS} />
    </Screen>
  );
}
