import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/context/LocaleContext';
import { countStops, type PlanDetail } from '@/core/plans/planDetail';
import { getTotalDurationS } from '@/core/plans/planRoute';

interface PlanTexts {
  date: string;
  stopCount: string;
  /** Null unless the driving time of the current stops is known. */
  duration: string | null;
}

export function usePlanTexts(plan: PlanDetail): PlanTexts {
  const { t } = useTranslation();
  const { formatDuration, formatShortDate } = useFormatters();
  const durationS = plan.roadRoute && getTotalDurationS(plan.roadRoute);

  return {
    date: plan.plannedFor === null ? t('plan.noDate') : formatShortDate(plan.plannedFor),
    stopCount: t('plan.stopCount', { count: countStops(plan) }),
    duration: durationS === null ? null : formatDuration(durationS),
  };
}
