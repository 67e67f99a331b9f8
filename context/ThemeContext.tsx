import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';
import { type PropsWithChildren, type ReactElement, useEffect, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider, useTheme } from 'react-native-paper';

import { type Typeface, TYPEFACES } from '@/constants/fonts';
import { createTheme, type DiaryTheme } from '@/constants/theme';

import { useSettings } from './SettingsContext';

/** Returns the previous typeface while `typeface` loads, so a language switch unmounts nothing. */
function useLoadedTypeface(typeface: Typeface): Typeface | null {
  const [loadedTypeface, setLoadedTypeface] = useState<Typeface | null>(null);

  useEffect(() => {
    let isCurrent = true;
    function applyTypeface(): void {
      if (isCurrent) setLoadedTypeface(typeface);
    }
    // Text in a family that failed to load is drawn in the system font.
    loadAsync({ ...MaterialCommunityIcons.font, ...typeface.assets }).then(
      applyTypeface,
      applyTypeface,
    );
    return () => {
      isCurrent = false;
    };
  }, [typeface]);

  return loadedTypeface;
}

export function ThemeProvider({ children }: PropsWithChildren): ReactElement | null {
  const isDark = useColorScheme() === 'dark';
  const typeface = useLoadedTypeface(TYPEFACES[useSettings().language]);
  const theme = useMemo(() => typeface && createTheme(isDark, typeface), [isDark, typeface]);

  return theme && <PaperProvider theme={theme}>{children}</PaperProvider>;
}

export function useDiaryTheme(): DiaryTheme {
  return useTheme<DiaryTheme>();
}
