import { getDialUrl } from '@/core/text/getDialUrl';

it.each([
  ['081-000-0000', 'tel:0810000000'],
  ['๐๘๑ ๐๐๐ ๐๐๐๐', 'tel:0810000000'],
  ['+66 (0)81 000 0000', 'tel:+66810000000'],
  ['(+66) 81 000 0000', 'tel:+66810000000'],
  ['081-000-0000, 089-000-0000', 'tel:0810000000'],
  ['081-000-0000 089-000-0000', 'tel:0810000000'],
  ['053000000\n0890000000', 'tel:053000000'],
  ['+861380000 0000', 'tel:+8613800000000'],
  ['053-000-000 ต่อ 12', 'tel:053000000'],
  ['ask at the shop', null],
])('converts %j to %j', (phoneText, expectedUrl) => {
  expect(getDialUrl(phoneText)).toBe(expectedUrl);
});
