import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { MessageView } from './MessageView';

interface ErrorViewProps {
  onRetry: () => unknown;
  title?: string;
  message?: string;
}

export function ErrorView({ onRetry, title, message }: ErrorViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageView
      artwork="alert-circle-outline"
      title={title ?? t('errors.loadTitle')}
      message={message ?? t('errors.loadMessage')}
    >
      <Button icon="refresh" label={t('actions.retry')} onPress={onRetry} />
    </MessageView>
  );
}
