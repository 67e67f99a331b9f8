import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesContext';
import { useServices } from '@/context/ServicesContext';
import { useUpdateSettings } from '@/context/SettingsContext';
import { useAction } from '@/hooks/useAction';
import type { BackupPreview } from '@/services/backup/inspectBackup';
import type { RestoreResult } from '@/services/backup/restoreBackup';

import { BackupErrorDialog } from './BackupErrorDialog';
import { ProgressDialog } from './ProgressDialog';
import { RestorePreviewDialog } from './RestorePreviewDialog';
import { RestoreResultDialog } from './RestoreResultDialog';
import { useCancellableTask } from '../hooks/useCancellableTask';

interface RestoreDialogsProps {
  preview: BackupPreview;
  onClose: () => void;
}

/** Shows what the archive holds, then the progress and the result of restoring it. */
export function RestoreDialogs({ preview, onClose }: RestoreDialogsProps): ReactElement {
  const { t } = useTranslation();
  const { systemActions } = useDependencies();
  const { backupService } = useServices();
  const settingsAction = useAction(useUpdateSettings());
  const { state, runTask, cancelTask } = useCancellableTask<RestoreResult>();

  const restoreAction = useAction(() =>
    runTask(async (options) => {
      const result = await backupService.restoreBackup(preview.uri, options);
      if (result.settings) settingsAction.run(result.settings);
      systemActions.triggerHaptic('success');
      return result;
    }),
  );

  switch (state.status) {
    case 'idle':
      return (
        <RestorePreviewDialog preview={preview} onRestore={restoreAction.run} onClose={onClose} />
      );
    case 'running':
      return (
        <ProgressDialog title={t('backup.restoringTitle')} progress={state} onCancel={cancelTask} />
      );
    case 'succeeded':
      return <RestoreResultDialog addedCounts={state.result.addedCounts} onClose={onClose} />;
    case 'failed':
      return (
        <BackupErrorDialog
          title={t('backup.restoreFailedTitle')}
          error={state.error}
          onClose={onClose}
        />
      );
  }
}
