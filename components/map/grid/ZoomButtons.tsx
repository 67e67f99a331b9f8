import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowDivider } from '@/components/Card';
import { IconButton } from '@/components/IconButton';

import { MapControlCard } from '../MapControlCard';

interface ZoomButtonsProps {
  onZoom: (factor: number) => void;
}

export function ZoomButtons({ onZoom }: ZoomButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <MapControlCard>
      <IconButton icon="plus" color="primary" label={t('map.zoomIn')} onPress={() => onZoom(2)} />
      <RowDivider />
      <IconButton
        icon="minus"
        color="primary"
        label={t('map.zoomOut')}
        onPress={() => onZoom(0.5)}
      />
    </MapControlCard>
  );
}
