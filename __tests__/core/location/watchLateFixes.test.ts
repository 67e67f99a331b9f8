import { watchLateFixes } from '@/core/location/watchLateFixes';

import { createFixSource } from '../../support/createFixSource';

jest.useFakeTimers();

it.each([
  [-16_000, 0],
  [0, 1],
  [15_000, 1],
  [15_001, 0],
])('reports a fix timestamped %d ms after Save %d times', (offsetMs, expectedCallCount) => {
  const { locationService } = createFixSource();
  const onBetterFix = jest.fn();
  watchLateFixes(locationService, Date.now(), onBetterFix);

  locationService.emitFix({ timestampMs: Date.now() + offsetMs });

  expect(onBetterFix).toHaveBeenCalledTimes(expectedCallCount);
});

it('stops the watch after 15 s', () => {
  const { locationService } = createFixSource();
  const stopWatching = jest.fn();
  watchLateFixes({ ...locationService, watchFixes: () => stopWatching }, Date.now(), jest.fn());

  jest.advanceTimersByTime(15_000);

  expect(stopWatching).toHaveBeenCalledTimes(1);
});
