import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/overlays/Dialog';
import { Typography } from '@/components/Typography';
import { useFormatters } from '@/context/LocaleContext';
import { BackupError } from '@/core/backup/BackupError';
import { InsufficientSpaceError } from '@/core/backup/InsufficientSpaceError';
import { MAX_METADATA_BYTES, MAX_TOTAL_IMAGE_BYTES } from '@/core/backup/sizeLimits';
import { StorageFullError } from '@/core/storage/StorageFullError';

interface BackupErrorDialogProps {
  title: string;
  error: unknown;
  onClose: () => void;
}

export function BackupErrorDialog({ title, error, onClose }: BackupErrorDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();

  function getErrorMessage(): string {
    if (error instanceof InsufficientSpaceError) {
      return t('backup.error.insufficientSpace', { size: formatFileSize(error.missingBytes) });
    }
    if (error instanceof StorageFullError) return t('backup.error.storageFull');
    if (!(error instanceof BackupError)) return t('backup.error.unknown');
    if (error.reason !== 'tooLarge') return t(`backup.error.${error.reason}`);
    return t('backup.error.tooLarge', {
      imageLimit: formatFileSize(MAX_TOTAL_IMAGE_BYTES),
      notesLimit: formatFileSize(MAX_METADATA_BYTES),
    });
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <Typography role="alert" variant="value">
        {getErrorMessage()}
      </Typography>
      <Typography color="onSurfaceVariant">{t('backup.unchanged')}</Typography>
      <Button label={t('actions.close')} onPress={onClose} />
    </Dialog>
  );
}
