import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';
import type { Typeface } from './fonts';

export type DiaryTheme = MD3Theme & { colors: Colors; typeface: Typeface };

export function createTheme(isDark: boolean, typeface: Typeface): DiaryTheme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const inverseColors = isDark ? LIGHT_COLORS : DARK_COLORS;
  const { surface } = colors;

  return {
    ...baseTheme,
    typeface,
    fonts: configureFonts({ config: { ...typeface.regular, letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      ...colors,
      // Paper's defaults for the following roles are purple.
      onBackground: colors.onSurface,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      inverseSurface: inverseColors.surface,
      inverseOnSurface: inverseColors.onSurface,
      inversePrimary: inverseColors.primary,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}
