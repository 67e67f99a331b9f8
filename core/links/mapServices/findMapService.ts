import { getWebAddress } from '@/core/links/urlComponents';

import { amap } from './amap';
import { apple } from './apple';
import { baidu } from './baidu';
import { bing } from './bing';
import { geoUri } from './geoUri';
import { google } from './google';
import { kakao } from './kakao';
import { longdo } from './longdo';
import type { MapService } from './mapService';
import { naver } from './naver';
import { openStreetMap } from './openStreetMap';
import { plusCodesSite } from './plusCodesSite';
import { tencent } from './tencent';
import { twoGis } from './twoGis';
import { waze } from './waze';
import { yahooJapan } from './yahooJapan';
import { yandex } from './yandex';

const MAP_SERVICES = [
  amap,
  apple,
  baidu,
  bing,
  geoUri,
  google,
  kakao,
  longdo,
  naver,
  openStreetMap,
  plusCodesSite,
  tencent,
  twoGis,
  waze,
  yahooJapan,
  yandex,
];

export const MAP_SCHEMES = MAP_SERVICES.flatMap(({ schemes }) => schemes ?? []);

export function findMapService(url: URL): MapService | undefined {
  const address = getWebAddress(url);
  const scheme = url.protocol.slice(0, -1);
  return MAP_SERVICES.find(
    ({ addressPattern, schemes }) => addressPattern?.test(address) || schemes?.includes(scheme),
  );
}
