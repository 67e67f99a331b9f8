import { getParameter, getWebAddress, isWebUrl } from './urlComponents';

const MAX_WRAPPER_DEPTH = 3;

const WRAPPERS = [
  { addressPattern: /^consent\.google\.[a-z.]{2,6}\//, parameterNames: ['continue'] },
  { addressPattern: /^google\.[a-z.]{2,6}\/url\?/, parameterNames: ['url', 'q'] },
  { addressPattern: /^maps\.app\.goo\.gl\//, parameterNames: ['link'] },
  { addressPattern: /^lm?\.(facebook|messenger|instagram)\.com\//, parameterNames: ['u'] },
  { addressPattern: /^(m\.)?vk\.(com|ru)\/away/, parameterNames: ['to'] },
  { addressPattern: /^\w+\.safelinks\.protection\.outlook\.com\//, parameterNames: ['url'] },
];

/** Returns the target that a consent page or click tracker has in its query, or else `url`. */
export function unwrapUrl(url: URL, depth = 0): URL {
  const address = getWebAddress(url);
  const wrapper = WRAPPERS.find(({ addressPattern }) => addressPattern.test(address));
  if (!wrapper || depth === MAX_WRAPPER_DEPTH) return url;

  const targetUrl = URL.parse(getParameter(url, ...wrapper.parameterNames));
  return targetUrl && isWebUrl(targetUrl) ? unwrapUrl(targetUrl, depth + 1) : url;
}
