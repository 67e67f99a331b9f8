import { createTestFormatters } from '../support/createTestFormatters';

it.each([
  ['thai', 1310, '0-3-27.5 rai'],
  ['metric', 9999, '9,999 m²'],
  ['metric', 9999.999, '1 ha'],
  ['metric', 25_000, '2.5 ha'],
  ['imperial', 4046.8564224, '1 acre'],
  ['imperial', 10_000, '2.47 acres'],
  ['tsubo', 400, '121 tsubo'],
  ['mu', 2000, '3 mu'],
])('formats an area in the %s system: %d m² is %s', (unitSystem, areaSqM, expectedText) => {
  expect(createTestFormatters({ unitSystem }).formatArea(areaSqM)).toBe(expectedText);
});

it.each([
  ['thai', 850, '850 m'],
  ['thai', 999.7, '1 km'],
  ['thai', 3240, '3.2 km'],
  ['thai', 18_400, '18 km'],
  ['imperial', 6, '20 ft'],
  ['imperial', 5000, '3.1 mi'],
])('formats a distance in the %s system: %d m is %s', (unitSystem, distanceM, expectedText) => {
  expect(createTestFormatters({ unitSystem }).formatDistance(distanceM)).toBe(expectedText);
});

it.each([
  [0, '0 min'],
  [10, '1 min'],
  [3590, '1 h'],
  [4320, '1 h 12 min'],
])('formats %d s as %s', (durationS, expectedText) => {
  expect(createTestFormatters().formatDuration(durationS)).toBe(expectedText);
});

it.each([
  ['buddhist', '1 March 2568'],
  ['gregorian', '1 March 2025'],
])('formats a date in the %s calendar', (calendar, expectedText) => {
  expect(createTestFormatters({ calendar }).formatLongDate('2025-03-01')).toBe(expectedText);
});
