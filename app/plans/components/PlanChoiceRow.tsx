import type { ReactElement } from 'react';

import { ChoiceRow } from '@/components/ChoiceRow';
import type { PlanDetail } from '@/core/plans/planDetail';
import { joinDetails } from '@/core/text/joinDetails';

import { usePlanTexts } from '../hooks/usePlanTexts';

interface PlanChoiceRowProps {
  plan: PlanDetail;
  isChecked: boolean;
  onPress: (plan: PlanDetail) => void;
}

export function PlanChoiceRow({ plan, isChecked, onPress }: PlanChoiceRowProps): ReactElement {
  const { date, stopCount } = usePlanTexts(plan);
  return (
    <ChoiceRow
      role="checkbox"
      label={plan.name}
      description={joinDetails([date, stopCount])}
      isChecked={isChecked}
      onPress={() => onPress(plan)}
    />
  );
}
