import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useObservable } from '@/hooks/useObservable';

import { NoticeBanner } from '../NoticeBanner';
import { LocationPermissionBanner } from '../PermissionBanners';
import type { FixRequestStatus } from './useFixRequest';

interface FixRequestBannerProps {
  status: FixRequestStatus;
}

/** Explains why a finished request gave no position, or only a rough one. */
export function FixRequestBanner({ status }: FixRequestBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const access = useObservable(useServices().positionService.access);
  const isBlocked = access === 'denied' || access === 'servicesOff';

  if (status === 'idle' || status === 'pending') return null;
  if (status === 'succeeded' || isBlocked) return <LocationPermissionBanner />;
  return <NoticeBanner tone="warning" icon="crosshairs-question" message={t('map.noFix')} />;
}
