import { buildSearchIndex, searchPlots } from '@/core/plots/searchPlots';

import { createPlotFixture } from '../../support/createPlotFixture';

function isMatch(text: string, query: string) {
  const index = buildSearchIndex([{ plotId: 'plot-1', text }]);
  return searchPlots([createPlotFixture()], index, query).length === 1;
}

it.each([
  ['inside unspaced Thai', 'สวนลำไยติดคลองชลประทาน', 'ลำไย'],
  ['inside unspaced Japanese', '南向きの角地です', '角地'],
  ['Cyrillic in another case', 'Участок у ОЗЕРА', 'озера'],
  ['ё typed as е', 'Берёзовая роща', 'березовая'],
  ['a Latin letter without its accent', 'Café plot', 'cafe'],
  ['terms in any order', 'Mae Rim rice terrace', ' rice  mae '],
  ['full-width letters', 'Lot A12', 'Ａ１２'],
  ['Thai digits', 'ซอย ๑๒', '12'],
  ['across a zero-width space', 'สวน\u200bลำไย', 'สวนลำไย'],
  ['a phone number without its hyphens', '081-000-0000', '0810000000'],
  ['a literal percent sign', '10% deposit', '10%'],
])('matches %s', (_description, text, query) => {
  expect(isMatch(text, query)).toBe(true);
});

it.each(['%', '_', 'r_ce', '.*', 'rice beach'])(
  'does not match "Rice terrace" with %j',
  (query) => {
    expect(isMatch('Rice terrace', query)).toBe(false);
  },
);
