import { getRegionDefaults, isRegion } from '@/core/settings/regions';

it.each([
  ['TH', 'THB', 'thai', 'buddhist'],
  ['US', 'USD', 'imperial', 'gregorian'],
  ['GB', 'GBP', 'imperial', 'gregorian'],
  ['MM', 'MMK', 'imperial', 'gregorian'],
  ['JP', 'JPY', 'metric', 'gregorian'],
  ['CN', 'CNY', 'metric', 'gregorian'],
  ['HR', 'EUR', 'metric', 'gregorian'],
  ['LA', 'LAK', 'metric', 'gregorian'],
])('defaults %s to %s, %s units and the %s calendar', (region, currency, unitSystem, calendar) => {
  expect(getRegionDefaults(region)).toEqual({ region, currency, unitSystem, calendar });
});

it.each(['EU', 'ZZ', '001', 'th', 'constructor', null])('rejects %s as a region', (code) => {
  expect(isRegion(code)).toBe(false);
});
