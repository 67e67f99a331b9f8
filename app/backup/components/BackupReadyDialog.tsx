import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Dialog } from '@/components/overlays/Dialog';
import { Typography } from '@/components/Typography';
import type { CreatedBackup } from '@/services/backup/createBackup';

import { BackupContents } from './BackupContents';

interface BackupReadyDialogProps {
  backup: CreatedBackup;
  isSharing: boolean;
  onShare: () => void;
  onClose: () => void;
}

export function BackupReadyDialog({
  backup,
  isSharing,
  onShare,
  onClose,
}: BackupReadyDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog title={t('backup.readyTitle')} onClose={onClose}>
      <BackupContents backup={backup} />
      {backup.missingImageCount > 0 && (
        <Typography role="alert" color="warning" isBold>
          {t('backup.missingImages', { count: backup.missingImageCount })}
        </Typography>
      )}
      <Typography color="onSurfaceVariant">{t('backup.readyMessage')}</Typography>
      <ButtonRow>
        <Button variant="outlined" label={t('actions.cancel')} onPress={onClose} />
        <Button
          icon="export-variant"
          label={t('backup.share')}
          isBusy={isSharing}
          onPress={onShare}
        />
      </ButtonRow>
    </Dialog>
  );
}
