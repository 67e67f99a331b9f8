import { Asset } from 'expo-asset';

import { TYPEFACES } from '@/constants/fonts';

const THAI_UNICODE_RANGE = 'U+0E01-0E5B';

function getThaiFontFace(fontFamily: string, weight: 'regular' | 'bold'): string {
  const { assets, [weight]: thaiFont } = TYPEFACES.th;
  const { uri } = Asset.fromModule(assets[thaiFont.fontFamily]!);
  return `@font-face { font-family: ${fontFamily}; src: url("${uri}"); unicode-range: ${THAI_UNICODE_RANGE}; }`;
}

/** A phone has system fonts for every script. A computer may not, so the bundled ones fill in. */
export function getFallbackFontRules(): string {
  const typefaces = [...new Set(Object.values(TYPEFACES))];
  const regularFamilies = typefaces.map(({ regular }) => regular.fontFamily);
  const latinBoldFamily = TYPEFACES.en.bold.fontFamily;

  return [
    getThaiFontFace('ThaiFallback', 'regular'),
    getThaiFontFace('ThaiFallbackBold', 'bold'),
    ...regularFamilies.map(
      (family) =>
        `#phone [style*="${family};"] { font-family: ${family}, ThaiFallback, sans-serif !important; }`,
    ),
    `#phone [style*="${latinBoldFamily};"] { font-family: ${latinBoldFamily}, ThaiFallbackBold, sans-serif !important; }`,
    `#phone [style*="font-weight: 700"] { font-family: ${[...regularFamilies].reverse().join()}, sans-serif !important; }`,
  ].join('\n');
}
