import { EXTRA_LARGE_TEXT_FONT_SCALE, LARGE_TEXT_FONT_SCALE } from '@/constants/layout';
import { useDependencies } from '@/context/DependenciesContext';
import { roundToDigits } from '@/core/numbers/roundToDigits';

import { useObservable } from './useObservable';

export function useFontScale(): number {
  // Android reports a 32-bit float, so 1.3 arrives as 1.2999999523.
  return roundToDigits(useObservable(useDependencies().fontScale), 2);
}

export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT_FONT_SCALE;
}

export function useIsExtraLargeText(): boolean {
  return useFontScale() >= EXTRA_LARGE_TEXT_FONT_SCALE;
}
