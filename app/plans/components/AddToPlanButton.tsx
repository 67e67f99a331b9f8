import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useDisclosure } from '@/hooks/useDisclosure';

import { AddToPlanSheet } from './AddToPlanSheet';

interface AddToPlanButtonProps {
  plotId: string;
}

export function AddToPlanButton({ plotId }: AddToPlanButtonProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <Button
        variant="outlined"
        icon="map-marker-plus-outline"
        label={t('plotPlans.addToPlan')}
        onPress={sheet.open}
      />
      {sheet.isOpen && <AddToPlanSheet plotId={plotId} onClose={sheet.close} />}
    </>
  );
}
