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

it('reports each whole percentage once', () => {
  const onProgress = jest.fn();
  const tracker = createProgressTracker({ signal: new AbortController().signal, onProgress });
  tracker.setTotalBytes(1000);

  for (const byteCount of [4, 4, 4, 4, 4]) tracker.addCompletedBytes(byteCount);

  expect(onProgress.mock.calls).toEqual([[0], [1], [2]]);
});
