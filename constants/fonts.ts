import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_700Bold } from '@expo-google-fonts/noto-sans/700Bold';
import { NotoSansJP_400Regular } from '@expo-google-fonts/noto-sans-jp/400Regular';
import { NotoSansKR_400Regular } from '@expo-google-fonts/noto-sans-kr/400Regular';
import { NotoSansSC_400Regular } from '@expo-google-fonts/noto-sans-sc/400Regular';
import { NotoSansTC_400Regular } from '@expo-google-fonts/noto-sans-tc/400Regular';
import { NotoSansThai_400Regular } from '@expo-google-fonts/noto-sans-thai/400Regular';
import { NotoSansThai_700Bold } from '@expo-google-fonts/noto-sans-thai/700Bold';

import type { Language } from '@/core/settings/settings';

export interface Typeface {
  /** The font files to load, by family name. */
  assets: Record<string, number>;
  regular: { fontFamily: string };
  bold: { fontFamily: string; fontWeight?: '700' };
}

/** On Android a font loaded at run time ignores `fontWeight`, so each weight is its own family. */
function createTypeface(name: string, regularAsset: number, boldAsset: number): Typeface {
  const boldName = `${name}Bold`;
  return {
    assets: { [name]: regularAsset, [boldName]: boldAsset },
    regular: { fontFamily: name },
    bold: { fontFamily: boldName },
  };
}

/** A CJK font is 6 to 11 MB for each weight, so bold text uses the system face. */
function createCjkTypeface(name: string, regularAsset: number): Typeface {
  return {
    assets: { [name]: regularAsset },
    regular: { fontFamily: name },
    bold: { fontFamily: 'System', fontWeight: '700' },
  };
}

const LATIN_AND_CYRILLIC = createTypeface('NotoSans', NotoSans_400Regular, NotoSans_700Bold);

export const TYPEFACES: Record<Language, Typeface> = {
  en: LATIN_AND_CYRILLIC,
  ru: LATIN_AND_CYRILLIC,
  th: createTypeface('NotoSansThai', NotoSansThai_400Regular, NotoSansThai_700Bold),
  'zh-Hans': createCjkTypeface('NotoSansSC', NotoSansSC_400Regular),
  'zh-Hant': createCjkTypeface('NotoSansTC', NotoSansTC_400Regular),
  ja: createCjkTypeface('NotoSansJP', NotoSansJP_400Regular),
  ko: createCjkTypeface('NotoSansKR', NotoSansKR_400Regular),
};
