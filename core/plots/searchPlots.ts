import { normaliseDigits } from '@/core/numbers/normaliseDigits';

import type { PlotSummary } from './plot';

/** A plot's name, place label, notes, contact and visit thoughts as one text. */
export interface SearchDocument {
  plotId: string;
  text: string;
}

/** The normalised text of each plot, by plot ID. */
export type SearchIndex = Map<string, string>;

// Latin and Cyrillic accents, and the zero-width spaces between the words of Thai web text.
const IGNORED_CHARACTERS_REGEX = /[\u0300-\u036f\u200b-\u200d\u2060\ufeff]/g;
// A phone number matches with or without its hyphens.
const HYPHEN_BETWEEN_DIGITS_REGEX = /(\d)-(?=\d)/g;

function normaliseSearchText(text: string): string {
  return normaliseDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS_REGEX, '')
    .replace(HYPHEN_BETWEEN_DIGITS_REGEX, '$1');
}

export function buildSearchIndex(documents: SearchDocument[]): SearchIndex {
  return new Map(documents.map(({ plotId, text }) => [plotId, normaliseSearchText(text)]));
}

/** Matches each term of `query` as a substring, because Thai and CJK text has no word breaks. */
export function searchPlots(
  plots: PlotSummary[],
  index: SearchIndex,
  query: string,
): PlotSummary[] {
  const terms = normaliseSearchText(query).split(/\s+/);
  return plots.filter((plot) => {
    const text = index.get(plot.id) ?? '';
    return terms.every((term) => text.includes(term));
  });
}
