import { isShortLink } from './shortLinks';

/** Matches up to the last syntax that only a URL has: a parameter, `/@` or `,lat,lng`. */
const URL_SYNTAX_PREFIX_REGEX = /^.*(?:[?&/][\w%[\]-]{1,30}=|\/@(?=[-\d])|,\d\d\.\d+,\d{3}\.)/;
/** Degree, minute and second signs are part of a coordinate. */
const NON_ASCII_REGEX = /[^ -~°′″]/;
const VALUE_START_REGEX = /(?:[=/(,:+]|%20|%2C)$/i;
const SENTENCE_PUNCTUATION_REGEX = /[。、！？；：（）「」『』【】«»“”…]|，(?![０-９])/;
const NON_TOKEN_REGEX = /[^\w:/.?=&%~-]|\.\./;
const TRAILING_PUNCTUATION = '.,;:!?\'"`*|\\([]{}';

/** Removes the text and punctuation that follow a URL without a space. */
export function trimLinkText(text: string): string {
  const shortLinkText = trimPunctuation(truncateAtMatch(text, NON_TOKEN_REGEX));
  const shortLinkUrl = URL.parse(shortLinkText);
  if (shortLinkUrl && isShortLink(shortLinkUrl)) return shortLinkText;

  return trimPunctuation(trimAdjacentText(text));
}

/**
 * Thai, Chinese and Japanese put no space after a link. Non-ASCII text belongs to the URL only if
 * URL syntax follows it, or if it starts a value, as an unencoded place name does.
 */
function trimAdjacentText(text: string): string {
  const prefix = URL_SYNTAX_PREFIX_REGEX.exec(text)?.[0] ?? '';
  const suffix = truncateAtMatch(text.slice(prefix.length), SENTENCE_PUNCTUATION_REGEX);
  const truncatedText = prefix + truncateAtMatch(suffix, NON_ASCII_REGEX);
  return VALUE_START_REGEX.test(truncatedText) ? prefix + suffix : truncatedText;
}

function trimPunctuation(text: string): string {
  let unmatchedParenthesisCount = text.split(')').length - text.split('(').length;
  let endIndex = text.length;
  for (; endIndex > 0; endIndex -= 1) {
    const character = text.charAt(endIndex - 1);
    if (character === ')' && unmatchedParenthesisCount > 0) unmatchedParenthesisCount -= 1;
    else if (!TRAILING_PUNCTUATION.includes(character)) break;
  }
  return text.slice(0, endIndex);
}

function truncateAtMatch(text: string, pattern: RegExp): string {
  const index = text.search(pattern);
  return index === -1 ? text : text.slice(0, index);
}
