import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesContext';
import { useServices } from '@/context/ServicesContext';
import { useObservable } from '@/hooks/useObservable';

import type { IconName } from './Icon';
import { NoticeBanner } from './NoticeBanner';

interface PermissionBannerProps {
  icon: IconName;
  message: string;
}

function PermissionBanner({ icon, message }: PermissionBannerProps): ReactElement {
  const { t } = useTranslation();
  const { systemActions } = useDependencies();
  const action = {
    label: t('actions.openSettings'),
    onPress: () => void systemActions.openSettings(),
  };
  return <NoticeBanner tone="warning" icon={icon} message={message} action={action} />;
}

export function CameraPermissionBanner(): ReactElement {
  const { t } = useTranslation();
  return <PermissionBanner icon="camera-off-outline" message={t('permissions.cameraDenied')} />;
}

/** Renders nothing while location access is precise or has not been requested. */
export function LocationPermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const access = useObservable(useServices().positionService.access);
  if (access === 'precise' || access === 'undetermined') return null;
  return <PermissionBanner icon="map-marker-off-outline" message={t(`permissions.${access}`)} />;
}
