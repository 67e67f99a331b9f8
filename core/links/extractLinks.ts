import { findMapService, MAP_SCHEMES } from './mapServices/findMapService';
import { parseMapUrl } from './parseMapUrl';
import { trimLinkText } from './trimLinkText';
import { unwrapUrl } from './unwrapUrl';

interface ExtractedLinks {
  /** Valid absolute URLs, in the order of the text. */
  urls: string[];
  remainingText: string;
}

/** Soft hyphens, zero-width characters and direction marks, which chat apps insert. */
const INVISIBLE_CHARACTER_REGEX = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

const APP_SCHEME = `(?:${MAP_SCHEMES.join('|').replaceAll('.', '\\.')})`;
/** The lookahead tells `maps://?q=` from the caption in `Maps:https://…`. */
const SCHEME = String.raw`https?://|\bgeo:(?=[-+\d])|\b${APP_SCHEME}:(?=//|\?|\w{1,9}=)`;
const BARE_HOST = String.raw`(?<![\w@])(?:[a-z\d][a-z\d-]{0,30}\.){1,4}[a-z]{2,6}(?=[/?])`;
const LINK_START_REGEX = new RegExp(`(${SCHEME})|${BARE_HOST}`, 'i');

const TOKEN_BOUNDARY_REGEX = new RegExp(
  [
    // Whitespace, except inside a typed pair such as `?q=13.75, 100.50`.
    String.raw`(?=\s)(?!(?<=[=/:@]-?\d{1,3}\.\d{1,20},) -?\d{1,3}\.\d)`,
    // Markup. A quotation mark before a hemisphere letter means seconds of arc.
    '(?=[<>]|"(?![NSEW]))',
    // A URL directly after other text, unless it is the value of a query parameter.
    String.raw`(?=https?://)(?<![?&]\w{1,20}=)`,
    // A URL without a scheme directly after non-ASCII text.
    `(?<=[^ -~])(?=${BARE_HOST})`,
  ].join('|'),
  'i',
);

/** Separates the links in a message from the text around them. */
export function extractLinks(text: string): ExtractedLinks {
  const visibleText = text.replace(INVISIBLE_CHARACTER_REGEX, '').replace(/&(amp;)+/g, '&');
  const urls: string[] = [];
  let remainingText = '';

  for (const token of visibleText.split(TOKEN_BOUNDARY_REGEX)) {
    const link = findLink(token);
    if (link) urls.push(link.url);
    // The placeholder keeps the numbers on both sides of a link from forming a pair.
    remainingText += link ? token.replace(link.text, '|') : token;
  }
  return { urls, remainingText };
}

function findLink(token: string): { text: string; url: string } | null {
  const match = LINK_START_REGEX.exec(token);
  if (!match) return null;

  const hasScheme = match[1] !== undefined;
  const addedScheme = hasScheme ? '' : 'https://';
  const url = trimLinkText(addedScheme + token.slice(match.index));
  const parsedUrl = URL.parse(url);
  if (!parsedUrl || !(hasScheme || isRecognisableWithoutScheme(parsedUrl))) return null;
  return { text: url.slice(addedScheme.length), url };
}

/** Text such as `sq.wah/plot` also has the shape of a host and a path. */
function isRecognisableWithoutScheme(url: URL): boolean {
  const targetUrl = unwrapUrl(url);
  return (
    url.hostname.startsWith('www.') ||
    parseMapUrl(targetUrl).kind !== 'unparseable' ||
    findMapService(targetUrl) !== undefined
  );
}
