import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useServices } from '@/context/ServicesContext';
import type { BackupPreview } from '@/services/backup/inspectBackup';

import { BackupErrorDialog } from './BackupErrorDialog';
import { ProgressDialog } from './ProgressDialog';
import { RestoreDialogs } from './RestoreDialogs';
import { useCancellableTask } from '../hooks/useCancellableTask';

/** Picks and validates an archive, then offers to restore it. */
export function RestoreBackupRow(): ReactElement {
  const { t } = useTranslation();
  const { backupService } = useServices();
  const { state, runTask, cancelTask, resetTask } = useCancellableTask<BackupPreview | null>();
  const preview = state.status === 'succeeded' ? state.result : null;

  function handleClose({ uri }: BackupPreview): void {
    void backupService.discardBackup(uri);
    resetTask();
  }

  return (
    <>
      <ListRow
        icon="backup-restore"
        label={t('backup.restore')}
        trailingIcon="chevron-right"
        onPress={() => void runTask(backupService.pickBackup)}
      />
      {state.status === 'running' && (
        <ProgressDialog title={t('backup.openingTitle')} progress={state} onCancel={cancelTask} />
      )}
      {state.status === 'failed' && (
        <BackupErrorDialog
          title={t('backup.restoreFailedTitle')}
          error={state.error}
          onClose={resetTask}
        />
      )}
      {preview && <RestoreDialogs preview={preview} onClose={() => handleClose(preview)} />}
    </>
  );
}
