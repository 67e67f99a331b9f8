import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { DiaryNavigator } from '@/app/navigation/DiaryNavigator';
import { QueryProvider } from '@/context/QueryProvider';
import { ServicesContext } from '@/context/ServicesContext';
import { SnackbarProvider } from '@/context/SnackbarContext';
import { NewerDatabaseError } from '@/core/storage/NewerDatabaseError';

import { useLaunch } from './hooks/useLaunch';
import { RecoveryScreen } from './RecoveryScreen';

/** Shows the diary once it is open, and a recovery screen when opening or rendering it fails. */
export function LaunchGate(): ReactElement | null {
  const { t } = useTranslation();
  const { state, retryLaunch } = useLaunch();

  if (state.status === 'pending') return null;
  if (state.status === 'failed') {
    const isNewer = state.error instanceof NewerDatabaseError;
    return (
      <RecoveryScreen
        title={t('errors.databaseTitle')}
        message={t(isNewer ? 'errors.newerDatabaseMessage' : 'errors.databaseMessage')}
        onRetry={retryLaunch}
      />
    );
  }

  return (
    <ErrorBoundary
      fallback={
        <RecoveryScreen
          title={t('errors.renderTitle')}
          message={t('errors.loadMessage')}
          onRetry={retryLaunch}
        />
      }
    >
      <ServicesContext value={state.launch.services}>
        <QueryProvider>
          <SnackbarProvider>
            <DiaryNavigator launch={state.launch} />
          </SnackbarProvider>
        </QueryProvider>
      </ServicesContext>
    </ErrorBoundary>
  );
}
