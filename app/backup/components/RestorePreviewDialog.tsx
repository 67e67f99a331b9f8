import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Dialog } from '@/components/overlays/Dialog';
import { Typography } from '@/components/Typography';
import type { BackupPreview } from '@/services/backup/inspectBackup';

import { BackupContents } from './BackupContents';

interface RestorePreviewDialogProps {
  preview: BackupPreview;
  onRestore: () => void;
  onClose: () => void;
}

export function RestorePreviewDialog({
  preview,
  onRestore,
  onClose,
}: RestorePreviewDialogProps): ReactElement {
  const { t } = useTranslation();
  const { addedCounts, settings } = preview;

  if (Object.values(addedCounts).every((count) => count === 0)) {
    return (
      <Dialog title={t('backup.nothingNewTitle')} onClose={onClose}>
        <BackupContents backup={preview} />
        <Typography color="onSurfaceVariant">{t('backup.nothingNewMessage')}</Typography>
        <Button label={t('actions.done')} onPress={onClose} />
      </Dialog>
    );
  }

  const isMerge = settings === null;
  return (
    <Dialog title={t('backup.previewTitle')} onClose={onClose}>
      <BackupContents backup={preview} newCounts={isMerge ? addedCounts : undefined} />
      <Typography color="onSurfaceVariant">
        {t(isMerge ? 'backup.mergeMessage' : 'backup.emptyDiaryMessage')}
      </Typography>
      <ButtonRow>
        <Button variant="outlined" label={t('actions.cancel')} onPress={onClose} />
        <Button label={t('backup.confirmRestore')} onPress={onRestore} />
      </ButtonRow>
    </Dialog>
  );
}
