import path from 'node:path';

import { build } from 'esbuild';

/** Bundles the font table, because importing a package root would add nine weights. */
async function listBundledFonts() {
  const { metafile } = await build({
    entryPoints: [require.resolve('@/constants/fonts')],
    bundle: true,
    loader: { '.ttf': 'file' },
    outdir: 'dist',
    write: false,
    metafile: true,
  });
  return Object.entries(metafile.inputs)
    .filter(([filePath]) => filePath.endsWith('.ttf'))
    .map(([filePath, { bytes }]) => ({ name: path.basename(filePath, '.ttf'), sizeBytes: bytes }));
}

it('bundles two weights for Latin, Cyrillic and Thai, and one for each CJK script', async () => {
  const fonts = await listBundledFonts();

  expect(fonts.map(({ name }) => name).sort()).toEqual([
    'NotoSansJP_400Regular',
    'NotoSansKR_400Regular',
    'NotoSansSC_400Regular',
    'NotoSansTC_400Regular',
    'NotoSansThai_400Regular',
    'NotoSansThai_700Bold',
    'NotoSans_400Regular',
    'NotoSans_700Bold',
  ]);
});

it('bundles at most 32 MB of text fonts', async () => {
  const fonts = await listBundledFonts();

  expect(fonts.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0)).toBeLessThanOrEqual(32_000_000);
});
