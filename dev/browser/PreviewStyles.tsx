import type { ReactElement } from 'react';

import { MAX_NAVIGATION_FONT_SCALE } from '@/constants/layout';
import { FONT_SIZE, getLineHeight } from '@/constants/typography';

import { getFallbackFontRules } from './getFallbackFontRules';

interface PreviewStylesProps {
  fontScale: number;
}

// react-native-web gives each Text the attribute dir="auto". Icons and inputs have it too.
const TEXT_SELECTOR = '[dir=auto]:not(input, textarea, [style*=material-community])';
// Under `display: none` every row measures 0, so FlashList mounts all of them.
const COVERED_SCREEN_SELECTOR =
  '[style*="display: none"]:is([aria-hidden=true], :has(> [aria-hidden=true]))';
// A stop's grip icon and number. A browser cancels a touch that could scroll, which ends the drag.
const STOP_HANDLE_SELECTOR =
  '[aria-hidden=true]:has(> [style*=material-community]:first-child + div > [dir=auto])';

/**
 * Makes a browser do what a phone does: scale text, grow a multiline input with its text, keep the
 * layout of a covered screen, and drag a stop by touch.
 */
export function PreviewStyles({ fontScale }: PreviewStylesProps): ReactElement {
  return (
    <style>{`
      ${getFallbackFontRules()}
      #phone ${TEXT_SELECTOR} { zoom: ${fontScale}; }
      #phone :is([role=banner], [role=tablist]) ${TEXT_SELECTOR} {
        zoom: ${Math.min(fontScale, MAX_NAVIGATION_FONT_SCALE)};
      }
      #phone :is(input, textarea) {
        font-size: ${FONT_SIZE.value * fontScale}px;
        line-height: ${getLineHeight('value') * fontScale}px;
        outline: none;
      }
      #phone textarea { field-sizing: content; }
      #phone ${COVERED_SCREEN_SELECTOR} { display: flex !important; visibility: hidden; }
      #phone ${STOP_HANDLE_SELECTOR} { touch-action: none; }
      .__expo_fast_refresh { display: none !important; }
      #phone * { scrollbar-width: none; }
    `}</style>
  );
}
