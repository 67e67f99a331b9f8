import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeBanner } from './NoticeBanner';

interface ErrorBannerProps {
  message: string;
  onRetry?: () => unknown;
}

export function ErrorBanner({ message, onRetry }: ErrorBannerProps): ReactElement {
  const { t } = useTranslation();
  const action = onRetry && { label: t('actions.retry'), onPress: onRetry };
  return (
    <NoticeBanner tone="error" icon="alert-circle-outline" message={message} action={action} />
  );
}
