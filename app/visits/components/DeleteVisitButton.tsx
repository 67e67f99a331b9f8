import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { useFormatters } from '@/context/LocaleContext';
import { extractLocalDate } from '@/core/calendar/localDate';
import type { Visit } from '@/core/visits/visit';
import { useDisclosure } from '@/hooks/useDisclosure';

interface DeleteVisitButtonProps {
  visit: Visit;
  onDelete: () => void;
}

export function DeleteVisitButton({ visit, onDelete }: DeleteVisitButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const dialog = useDisclosure();
  return (
    <>
      <IconButton icon="trash-can-outline" label={t('visitEdit.delete')} onPress={dialog.open} />
      {dialog.isOpen && (
        <ConfirmDialog
          title={t('visitEdit.deleteTitle', {
            date: formatShortDate(extractLocalDate(visit.visitedAt)),
          })}
          message={t('visitEdit.deleteMessage')}
          onConfirm={onDelete}
          onClose={dialog.close}
        />
      )}
    </>
  );
}
