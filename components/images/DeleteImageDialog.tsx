import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImageKind } from '@/core/images/image';

import { ConfirmDialog } from '../overlays/ConfirmDialog';

interface DeleteImageDialogProps {
  kind: ImageKind;
  imageIndex: number;
  onConfirm: () => void;
  onClose: () => void;
}

export function DeleteImageDialog({
  kind,
  imageIndex,
  ...handlers
}: DeleteImageDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t(`images.${kind}.deleteTitle`, { number: imageIndex + 1 })}
      message={t(`images.${kind}.deleteMessage`)}
      {...handlers}
    />
  );
}
