import table from '@/__tests__/fixtures/osrm/table-null-cell.json';
import { findConnectedGroups } from '@/core/routing/findConnectedGroups';

it('separates an island from the mainland', () => {
  expect(findConnectedGroups(table.body.durations)).toEqual([[0, 1, 3], [2]]);
});

it('treats a duration of 0 as a road', () => {
  const durationsS = [
    [0, 0],
    [0, 0],
  ];

  expect(findConnectedGroups(durationsS)).toEqual([[0, 1]]);
});

it('separates indexes that are connected in one direction only', () => {
  const durationsS = [
    [0, 60],
    [null, 0],
  ];

  expect(findConnectedGroups(durationsS)).toEqual([[0], [1]]);
});
