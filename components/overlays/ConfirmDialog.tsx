import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Typography } from '../Typography';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  message: string;
  /** The default is "Delete". */
  confirmLabel?: string;
  cancelLabel?: string;
  onConfirm: () => void;
  /** Called for either button. */
  onClose: () => void;
}

/** Asks before a destructive action. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();

  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <Typography variant="value" color="onSurfaceVariant">
        {message}
      </Typography>
      <ButtonRow>
        <Button variant="outlined" label={cancelLabel ?? t('actions.cancel')} onPress={onClose} />
        <Button
          variant="destructive"
          label={confirmLabel ?? t('actions.delete')}
          onPress={handleConfirm}
        />
      </ButtonRow>
    </Dialog>
  );
}
