export interface SearchableOption {
  code: string;
  name: string;
  /** Another name or a symbol that the search matches. */
  alias?: string;
}

// Thai vowel and tone marks are outside this range, because they distinguish words.
const ACCENTS_REGEX = /[\u0300-\u036f]/g;
const PUNCTUATION_REGEX = /[-.,'’()]/g;
// A Japanese keyboard produces hiragana until the word is converted, and most names are katakana.
const HIRAGANA_REGEX = /[ぁ-ゖ]/g;
const KATAKANA_OFFSET = 0x60;

function normaliseName(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_REGEX, '')
    .replace(PUNCTUATION_REGEX, ' ')
    .replace(HIRAGANA_REGEX, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_OFFSET))
    .trim();
}

/** Returns exact matches, then prefix matches, then the options that contain each term of `query`. */
export function searchOptions<Option extends SearchableOption>(
  options: Option[],
  query: string,
): Option[] {
  const normalisedQuery = normaliseName(query);
  if (normalisedQuery === '') return options;

  const terms = normalisedQuery.split(/\s+/);
  const exactMatches: Option[] = [];
  const prefixMatches: Option[] = [];
  const otherMatches: Option[] = [];
  for (const option of options) {
    const texts = [option.code, option.name, option.alias ?? ''].map(normaliseName);
    if (texts.includes(normalisedQuery)) {
      exactMatches.push(option);
    } else if (texts.some((text) => text.startsWith(normalisedQuery))) {
      prefixMatches.push(option);
    } else if (terms.every((term) => texts.some((text) => text.includes(term)))) {
      otherMatches.push(option);
    }
  }
  return [...exactMatches, ...prefixMatches, ...otherMatches];
}
