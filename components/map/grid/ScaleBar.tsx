import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/Typography';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/context/LocaleContext';
import { useSettings } from '@/context/SettingsContext';
import { useDiaryTheme } from '@/context/ThemeContext';
import type { Camera } from '@/core/geo/camera';
import { getMapScale } from '@/core/geo/getMapScale';

const LINE_WIDTH = 1.5;

interface ScaleBarProps {
  camera: Camera;
}

export function ScaleBar({ camera }: ScaleBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useDiaryTheme();
  const { distanceM, widthPx } = getMapScale(camera, useSettings().unitSystem === 'imperial');
  const distance = useFormatters().formatDistance(distanceM);

  return (
    <View accessible role="img" aria-label={t('map.scale', { distance })} style={styles.scale}>
      <View style={[styles.bar, { width: widthPx, borderColor: colors.onSurfaceVariant }]} />
      <Typography variant="caption" color="onSurfaceVariant">
        {distance}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.xs + 2,
    marginBottom: -SPACING.xs,
    pointerEvents: 'none',
  },
  bar: { height: 7, borderWidth: LINE_WIDTH, borderTopWidth: 0 },
});
