import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ErrorBanner';
import { Section } from '@/components/Section';
import { Typography } from '@/components/Typography';
import { sortPlans } from '@/core/plans/planSchedule';
import type { PlotDetail } from '@/core/plots/plot';

import { PlotPlanRow } from './PlotPlanRow';
import { usePlotPlans } from '../hooks/usePlans';
import { useToday } from '../hooks/useToday';

interface PlotPlansSectionProps {
  plot: PlotDetail;
}

export function PlotPlansSection({ plot }: PlotPlansSectionProps): ReactElement {
  const { t } = useTranslation();
  const plansQuery = usePlotPlans(plot.id);
  const plans = sortPlans(plansQuery.data ?? [], useToday());

  return (
    <Section title={t('plotPlans.title')}>
      {plansQuery.isError && (
        <ErrorBanner message={t('plotPlans.loadFailed')} onRetry={plansQuery.refetch} />
      )}
      {plansQuery.isSuccess && plans.length === 0 && (
        <Typography color="onSurfaceVariant">{t('plotPlans.none')}</Typography>
      )}
      {plans.map((plan) => (
        <PlotPlanRow key={plan.id} plan={plan} plot={plot} />
      ))}
      {plans.length > 0 && (
        <Typography aria-hidden variant="caption" color="onSurfaceVariant">
          {t('plotPlans.swipeHint')}
        </Typography>
      )}
    </Section>
  );
}
