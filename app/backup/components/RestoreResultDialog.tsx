import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/overlays/Dialog';
import type { RecordCounts } from '@/core/backup/diaryRecords';

import { RecordCountList } from './RecordCountList';

interface RestoreResultDialogProps {
  addedCounts: RecordCounts;
  onClose: () => void;
}

export function RestoreResultDialog({
  addedCounts,
  onClose,
}: RestoreResultDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog title={t('backup.restoredTitle')} onClose={onClose}>
      <RecordCountList caption={t('backup.restoredCaption')} counts={addedCounts} />
      <Button label={t('actions.done')} onPress={onClose} />
    </Dialog>
  );
}
