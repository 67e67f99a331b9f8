import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path, Svg, Text as SvgText } from 'react-native-svg';

import { SPACING } from '@/constants/layout';
import { FONT_SIZE } from '@/constants/typography';
import { useFormatters } from '@/context/LocaleContext';
import { useSettings } from '@/context/SettingsContext';
import { useDiaryTheme } from '@/context/ThemeContext';
import type { Camera } from '@/core/geo/camera';
import { getMapScale } from '@/core/geo/getMapScale';

const SIZE = { width: 200, height: 20 };
const BASELINE_Y = 15;
const TICK_HEIGHT = 7;

interface ScaleBarProps {
  camera: Camera;
}

/** A part of the drawing: a label that followed the font scale would cover the markers. */
export function ScaleBar({ camera }: ScaleBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors, typeface } = useDiaryTheme();
  const { distanceM, widthPx } = getMapScale(camera, useSettings().unitSystem === 'imperial');
  const distance = useFormatters().formatDistance(distanceM);

  return (
    <View accessible role="img" aria-label={t('map.scale', { distance })} style={styles.scale}>
      <Svg {...SIZE}>
        <Path
          d={`M1 ${BASELINE_Y - TICK_HEIGHT}V${BASELINE_Y}h${widthPx}v${-TICK_HEIGHT}`}
          fill="none"
          stroke={colors.onSurfaceVariant}
          strokeWidth={1.5}
        />
        <SvgText
          x={widthPx + SPACING.sm}
          y={BASELINE_Y}
          fill={colors.onSurfaceVariant}
          fontFamily={typeface.regular.fontFamily}
          fontSize={FONT_SIZE.caption}
        >
          {distance}
        </SvgText>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { alignSelf: 'flex-start', marginBottom: -SPACING.xs, pointerEvents: 'none' },
});
