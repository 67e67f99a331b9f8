import { Mutex } from 'async-mutex';

/**
 * Returns a function that resolves for one caller every `intervalMs`, in call order. It rejects
 * for an aborted caller, which then does not delay the next one.
 */
export function createRateLimiter(intervalMs: number): (signal: AbortSignal) => Promise<void> {
  const mutex = new Mutex();

  return async function acquireRequestSlot(signal) {
    const release = await mutex.acquire();
    // React Native's AbortSignal lacks throwIfAborted.
    if (signal.aborted) {
      release();
      throw new Error('Request was aborted before it was sent');
    }
    setTimeout(release, intervalMs);
  };
}
