import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeBanner } from '@/components/NoticeBanner';
import { isEstimate } from '@/core/plans/planRoute';

import type { PlanRouting } from '../hooks/usePlanRouting';

interface RouteBannerProps {
  routing: PlanRouting;
}

/** Explains a route that does not refresh by itself. */
export function RouteBanner({ routing }: RouteBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { route, isOnline, isPast, isLoading, hasFailed, refreshRoute } = routing;

  if (!isOnline && isEstimate(route)) {
    return <NoticeBanner tone="primary" icon="wifi-off" message={t('route.offlineEstimate')} />;
  }
  if (!isOnline && route.geometry !== null) {
    return <NoticeBanner tone="primary" icon="wifi-off" message={t('route.offlineSaved')} />;
  }
  const needsManualRefresh = hasFailed || (isPast && isEstimate(route));
  if (!isOnline || !needsManualRefresh) return null;
  if (isLoading) {
    return <NoticeBanner tone="primary" icon="timer-sand" message={t('route.loading')} />;
  }
  return (
    <NoticeBanner
      tone="primary"
      icon="information-outline"
      message={t(hasFailed ? 'route.failed' : 'route.straightLines')}
      action={{ label: t(hasFailed ? 'actions.retry' : 'route.getTimes'), onPress: refreshRoute }}
    />
  );
}
