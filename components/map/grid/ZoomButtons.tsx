import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, RowDivider } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { MIN_TOUCH_TARGET } from '@/constants/layout';
import { MAP_CONTROL_SHADOW } from '@/constants/mapColors';

export const ZOOM_BUTTONS_HEIGHT = 2 * MIN_TOUCH_TARGET;

interface ZoomButtonsProps {
  onZoom: (factor: number) => void;
}

export function ZoomButtons({ onZoom }: ZoomButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <IconButton icon="plus" color="primary" label={t('map.zoomIn')} onPress={() => onZoom(2)} />
      <RowDivider />
      <IconButton
        icon="minus"
        color="primary"
        label={t('map.zoomOut')}
        onPress={() => onZoom(0.5)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'flex-start', boxShadow: MAP_CONTROL_SHADOW },
});
