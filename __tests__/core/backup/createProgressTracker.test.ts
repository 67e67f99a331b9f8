import { createProgressTracker } from '@/core/backup/createProgressTracker';

async function createStartedTracker() {
  const tracker = createProgressTracker({ signal: new AbortController().signal, onProgress() {} });
  await Promise.all([tracker.yieldControl(), jest.runAllTimersAsync()]);
  return tracker;
}

beforeEach(() => {
  jest.useFakeTimers();
});

it.each([
  [49, 0],
  [50, 1],
])('after %i ms of work, waits for %i timers', async (elapsedMs, expectedTimerCount) => {
  const tracker = await createStartedTracker();
  jest.advanceTimersByTime(elapsedMs);

  tracker.addCompletedBytes(1);

  expect(jest.getTimerCount()).toBe(expectedTimerCount);
});
