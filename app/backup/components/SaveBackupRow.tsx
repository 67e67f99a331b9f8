import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useDependencies } from '@/context/DependenciesContext';
import { useFormatters } from '@/context/LocaleContext';
import { useServices } from '@/context/ServicesContext';
import { useSettings, useUpdateSettings } from '@/context/SettingsContext';
import { getLocalDate } from '@/core/calendar/localDate';
import { useAction } from '@/hooks/useAction';
import type { CreatedBackup } from '@/services/backup/createBackup';

import { BackupErrorDialog } from './BackupErrorDialog';
import { BackupReadyDialog } from './BackupReadyDialog';
import { ProgressDialog } from './ProgressDialog';
import { useCancellableTask } from '../hooks/useCancellableTask';

/** Writes the archive, then offers it to the share sheet. */
export function SaveBackupRow(): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const { systemActions } = useDependencies();
  const { backupService } = useServices();
  const settings = useSettings();
  const settingsAction = useAction(useUpdateSettings());
  const { state, runTask, cancelTask, resetTask } = useCancellableTask<CreatedBackup>();
  const shareTask = useCancellableTask<void>();
  const { lastBackupAt } = settings;

  function handleStart(): void {
    void runTask((options) => backupService.createBackup(settings, options));
  }

  function handleShare({ uri, createdAt }: CreatedBackup): void {
    void shareTask.runTask(async () => {
      await systemActions.shareZipFile(uri);
      settingsAction.run({ lastBackupAt: createdAt });
      resetTask();
    });
  }

  function handleDiscard({ uri }: CreatedBackup): void {
    // The share sheet takes a moment to cover the dialog, and it needs the file.
    if (shareTask.state.status === 'running') return;
    void backupService.discardBackup(uri);
    resetTask();
  }

  return (
    <>
      <ListRow
        icon="content-save-outline"
        label={t('backup.save')}
        value={
          lastBackupAt ? formatShortDate(getLocalDate(new Date(lastBackupAt))) : t('backup.never')
        }
        trailingIcon="chevron-right"
        onPress={handleStart}
      />
      {state.status === 'running' && (
        <ProgressDialog title={t('backup.savingTitle')} progress={state} onCancel={cancelTask} />
      )}
      {state.status === 'failed' && (
        <BackupErrorDialog
          title={t('backup.saveFailedTitle')}
          error={state.error}
          onClose={resetTask}
        />
      )}
      {state.status === 'succeeded' && shareTask.state.status !== 'failed' && (
        <BackupReadyDialog
          backup={state.result}
          isSharing={shareTask.state.status === 'running'}
          onShare={() => handleShare(state.result)}
          onClose={() => handleDiscard(state.result)}
        />
      )}
      {shareTask.state.status === 'failed' && (
        <BackupErrorDialog
          title={t('backup.saveFailedTitle')}
          error={shareTask.state.error}
          onClose={shareTask.resetTask}
        />
      )}
    </>
  );
}
