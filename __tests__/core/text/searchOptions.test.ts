import { searchOptions } from '@/core/text/searchOptions';

const OPTIONS = [
  { code: 'AX', name: 'Åland Islands' },
  { code: 'CI', name: 'Côte d’Ivoire' },
  { code: 'LU', name: 'Dukedom' },
  { code: 'UA', name: 'Ukraine' },
  { code: 'GB', name: 'United Kingdom', alias: 'UK' },
  { code: 'JP', name: 'ญี่ปุ่น' },
  { code: 'DE', name: 'ドイツ' },
  { code: 'TH', name: '태국' },
  { code: 'RUB', name: 'Российский рубль', alias: '₽' },
];

function searchCodes(query) {
  return searchOptions(OPTIONS, query).map(({ code }) => code);
}

it.each([
  ['a code', 'gb', 'GB'],
  ['a symbol', '₽', 'RUB'],
  ['another case', 'РУБЛЬ', 'RUB'],
  ['a name without its accents', 'aland', 'AX'],
  ['a straight apostrophe', "cote d'ivoire", 'CI'],
  ['words in any order', ' kingdom  united ', 'GB'],
  ['full-width letters', 'ＧＢ', 'GB'],
  ['part of a Thai word', 'ปุ่น', 'JP'],
  ['hiragana for katakana', 'どいつ', 'DE'],
  ['an unfinished Korean syllable', '태구', 'TH'],
])('matches %s', (_description, query, expectedCode) => {
  expect(searchCodes(query)).toEqual([expectedCode]);
});

it('orders exact, prefix and substring matches', () => {
  expect(searchCodes('uk')).toEqual(['GB', 'UA', 'LU']);
});

it('keeps the order of all options for a blank query', () => {
  expect(searchOptions(OPTIONS, ' ')).toEqual(OPTIONS);
});
