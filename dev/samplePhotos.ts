import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { IS_BROWSER } from './browser/urlParameters';
import deedPage1 from './photos/deed-page-1.jpg';
import deedPage2 from './photos/deed-page-2.jpg';
import laterite1 from './photos/laterite-1.jpg';
import laterite2 from './photos/laterite-2.jpg';
import laterite3 from './photos/laterite-3.jpg';
import meadow1 from './photos/meadow-1.jpg';
import meadow2 from './photos/meadow-2.jpg';
import meadow3 from './photos/meadow-3.jpg';
import orchard1 from './photos/orchard-1.jpg';
import orchard2 from './photos/orchard-2.jpg';
import orchard3 from './photos/orchard-3.jpg';
import paddy1 from './photos/paddy-1.jpg';
import paddy2 from './photos/paddy-2.jpg';
import paddy3 from './photos/paddy-3.jpg';
import type { SampleImageName } from './seeds/seed';

const ASSET_IDS: Record<SampleImageName, number> = {
  deedPage1,
  deedPage2,
  laterite1,
  laterite2,
  laterite3,
  meadow1,
  meadow2,
  meadow3,
  orchard1,
  orchard2,
  orchard3,
  paddy1,
  paddy2,
  paddy3,
};

export async function loadSampleImage(name: SampleImageName): Promise<Uint8Array<ArrayBuffer>> {
  const { localUri, uri } = await Asset.fromModule(ASSET_IDS[name]).downloadAsync();
  const source = IS_BROWSER ? await fetch(uri) : new File(localUri ?? uri);
  return new Uint8Array(await source.arrayBuffer());
}
