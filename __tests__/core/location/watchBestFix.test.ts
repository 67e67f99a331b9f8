import { watchBestFix } from '@/core/location/watchBestFix';

import { advanceClock, createFixSource } from '../../support/createFixSource';

jest.useFakeTimers();

function startWatch() {
  const source = createFixSource();
  const accuracies: (number | null)[] = [];
  const onEnd = jest.fn();
  watchBestFix(source, { onBetterFix: (fix) => accuracies.push(fix.accuracyM), onEnd });

  function suspendApp(durationMs: number) {
    source.isForeground.setValue(false);
    advanceClock(durationMs);
    source.isForeground.setValue(true);
  }

  return { emitFix: source.locationService.emitFix, suspendApp, accuracies, onEnd };
}

it('reports only the fixes that are more accurate than every earlier one', () => {
  const { emitFix, accuracies } = startWatch();

  [40, 60, 8, 12].forEach((accuracyM) => emitFix({ accuracyM }));

  expect(accuracies).toEqual([40, 8]);
});

it('ignores a cached fix from a minute earlier', () => {
  const { emitFix, accuracies } = startWatch();

  emitFix({ accuracyM: 3, timestampMs: Date.now() - 60_000 });

  expect(accuracies).toEqual([]);
});

it('keeps the best fix of the first 15 s', () => {
  const { emitFix, accuracies } = startWatch();
  emitFix({ accuracyM: 40 });

  advanceClock(15_001);
  emitFix({ accuracyM: 5 });

  expect(accuracies).toEqual([40]);
});

it('keeps watching after 15 s while it has no fix', () => {
  const { emitFix, accuracies } = startWatch();

  advanceClock(90_000);
  emitFix({ accuracyM: 25 });

  expect(accuracies).toEqual([25]);
});

it('does not count the time behind the camera', () => {
  const { emitFix, suspendApp, accuracies } = startWatch();
  emitFix({ accuracyM: 900 });

  suspendApp(60_000);
  advanceClock(14_000);
  emitFix({ accuracyM: 5 });

  expect(accuracies).toEqual([900, 5]);
});

it('takes no fix after a long time in the background', () => {
  const { emitFix, suspendApp, accuracies, onEnd } = startWatch();

  suspendApp(30 * 60_000);
  emitFix();

  expect(accuracies).toEqual([]);
  expect(onEnd).toHaveBeenCalledTimes(1);
});
