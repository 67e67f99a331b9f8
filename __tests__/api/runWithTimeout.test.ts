import { runWithTimeout } from '@/api/runWithTimeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('resolves with the result of the operation', async () => {
  expect(await runWithTimeout(1000, async () => 'result')).toBe('result');
});

it('rejects with the error of the operation', async () => {
  const result = runWithTimeout(1000, () => Promise.reject(new Error('refused')));

  await expect(result).rejects.toThrow('refused');
});

it('clears its timer when the operation settles', async () => {
  await runWithTimeout(1000, async () => 'result');

  expect(jest.getTimerCount()).toBe(0);
});

it('rejects at the timeout when the operation ignores the signal', async () => {
  const result = runWithTimeout(1000, () => new Promise(() => {}));

  jest.advanceTimersByTime(1000);

  await expect(result).rejects.toThrow('Operation timed out after 1000 ms');
});

it('aborts the signal at the timeout', async () => {
  const operation = jest.fn((_signal) => new Promise(() => {}));
  const result = runWithTimeout(1000, operation);

  jest.advanceTimersByTime(1000);
  await Promise.allSettled([result]);

  expect(operation.mock.calls[0][0].aborted).toBe(true);
});
