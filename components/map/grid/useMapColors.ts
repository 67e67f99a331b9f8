import { getMapColors, type MapColors } from '@/constants/mapColors';
import { useDiaryTheme } from '@/context/ThemeContext';

export function useMapColors(): MapColors {
  return getMapColors(useDiaryTheme().dark);
}
