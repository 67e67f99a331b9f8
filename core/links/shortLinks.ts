import { getWebAddress } from './urlComponents';

const MAP_SHORT_LINK_REGEXES = [
  /^(maps\.app\.goo\.gl|(app\.)?goo\.gl\/maps|g\.co\/(kgs|maps)|g\.page|share\.google)\/[\w-]/,
  /^maps\.apple(\.com)?\/p\/[\w.~-]/,
  /^yandex\.(com|com\.[a-z]{2}|[a-z]{2})\/(maps|navi|harita|map-widget\/v1)\/-\/[\w~-]/,
  /^go\.2gis\.(com|ru)\/[\w-]/,
  /^(surl\.amap\.com|j\.map\.baidu\.com)\/[\w-]/,
  /^(naver\.me|kko\.kakao\.com|kko\.to|yahoo\.jp)\/[\w-]/,
  /^(osm|openstreetmap)\.org\/go\/[\w~]/,
];

const GENERAL_SHORTENER_HOSTS = [
  'bit.ly',
  'bitly.com',
  'citly.me',
  'clck.ru',
  'cutt.ly',
  'goo.gl',
  'is.gd',
  'ow.ly',
  'rb.gy',
  'rebrand.ly',
  'reurl.cc',
  's.id',
  'shorturl.asia',
  'shorturl.at',
  't.cn',
  't.co',
  't.ly',
  'tiny.cc',
  'tinyurl.com',
  'url.cn',
  'vk.cc',
  'x.gd',
];

export function isShortLink(url: URL): boolean {
  return isMapShortLink(url) || isGeneralShortLink(url);
}

/**
 * True for a map service's short link. A general shortener can lead anywhere and the clipboard can
 * hold anything, so such a link is requested only after the user's tap.
 */
export function canResolveAutomatically(shortLinkUrl: string): boolean {
  const url = URL.parse(shortLinkUrl);
  return url !== null && isMapShortLink(url);
}

function isMapShortLink(url: URL): boolean {
  const address = getWebAddress(url);
  return MAP_SHORT_LINK_REGEXES.some((pattern) => pattern.test(address));
}

function isGeneralShortLink(url: URL): boolean {
  const [, host = ''] = /^([^/]+)\/[\w-]/.exec(getWebAddress(url)) ?? [];
  return GENERAL_SHORTENER_HOSTS.includes(host);
}
