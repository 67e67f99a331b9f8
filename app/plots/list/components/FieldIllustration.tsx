import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Defs, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg';

import { LANDSCAPE_COLORS, LIGHT_COLORS } from '@/constants/colors';

const SIZE = 200;
const HORIZON_Y = 118;
const FAR_HILLS = 'M0 84Q22 58 48 74T96 68Q122 46 150 70T200 72V120H0Z';
const NEAR_HILLS = 'M0 100Q30 82 62 96T122 94Q150 74 176 92T200 96V120H0Z';
const TREE_LINE =
  'M0 120v-6a8 8 0 0 1 15-2a10 10 0 0 1 19 1a7 7 0 0 1 13 1a9 9 0 0 1 17 1a7 7 0 0 1 12 5Z' +
  'M122 120a8 8 0 0 1 13-6a10 10 0 0 1 19-1a7 7 0 0 1 13 0a10 10 0 0 1 19 0a8 8 0 0 1 14 1v6Z';
const FURROWS =
  'M30 119-110 200M50 119-50 200M68 119 8 200M85 119 56 200M100 119V200' +
  'M115 119 144 200M132 119 192 200M150 119 250 200M170 119 310 200';
const PIN = 'M100 152C90 139 78 124 78 110a22 22 0 0 1 44 0c0 14-12 29-22 42Z';

/** A pin on a field. It keeps its daylight colours in the dark theme. */
export function FieldIllustration(): ReactElement {
  return (
    <View aria-hidden style={styles.circle}>
      <Svg width={SIZE} height={SIZE}>
        <Defs>
          <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={LANDSCAPE_COLORS.sky} />
            <Stop offset="0.8" stopColor={LANDSCAPE_COLORS.haze} />
          </LinearGradient>
          <LinearGradient id="field" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={LANDSCAPE_COLORS.farField} />
            <Stop offset="1" stopColor={LANDSCAPE_COLORS.nearField} />
          </LinearGradient>
        </Defs>
        <Rect width={SIZE} height={HORIZON_Y} fill="url(#sky)" />
        <Path d={FAR_HILLS} fill={LANDSCAPE_COLORS.farHills} />
        <Path d={NEAR_HILLS} fill={LANDSCAPE_COLORS.nearHills} />
        <Rect y={HORIZON_Y} width={SIZE} height={SIZE - HORIZON_Y} fill="url(#field)" />
        <Path d={FURROWS} stroke={LANDSCAPE_COLORS.haze} strokeOpacity={0.35} />
        <Path d={TREE_LINE} fill={LANDSCAPE_COLORS.trees} />
        <Path
          d={PIN}
          fill={LIGHT_COLORS.primary}
          stroke={LIGHT_COLORS.onPrimary}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        <Circle cx={100} cy={110} r={8.5} fill={LIGHT_COLORS.onPrimary} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: SIZE / 2, overflow: 'hidden' },
});
