import { estimateWordWidthEm } from '@/core/compare/estimateWordWidthEm';

it.each([
  ['the longest word', 'Hang Dong meadow', 3.6],
  ['a price with half-width separators', '฿2,850,000', 5.4],
  ['a price with no-break spaces as one word', '2\u00a0850\u00a0000', 4.8],
  ['the parts of a hyphenated word separately', 'Северо-восток', 3.6],
  ['no unbreakable word in Japanese', '南向緩斜面', 0],
])('measures %s', (_description, text, expectedWidthEm) => {
  expect(estimateWordWidthEm(text)).toBeCloseTo(expectedWidthEm);
});
