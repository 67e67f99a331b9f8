/** A timer can wait for the next frame, so yielding after every chunk would limit the throughput. */
const YIELD_INTERVAL_MS = 50;

export interface TaskOptions {
  signal: AbortSignal;
  /** Called at most once for each integer `percent` from 0 to 100, because each call renders. */
  onProgress: (percent: number) => void;
}

export interface ProgressTracker {
  setTotalBytes: (totalBytes: number) => void;
  /** Reports progress, then calls `yieldControl`. */
  addCompletedBytes: (byteCount: number) => Promise<void>;
  /** Lets the screen render and take taps when that is due. Rejects once the task is aborted. */
  yieldControl: () => Promise<void>;
}

/** File calls are synchronous underneath, so awaiting them never reaches the event loop. */
export function createProgressTracker({ signal, onProgress }: TaskOptions): ProgressTracker {
  let totalBytes = 0;
  let completedBytes = 0;
  let reportedPercent: number | null = null;
  let yieldedAtMs = -Infinity;

  async function yieldControl(): Promise<void> {
    if (performance.now() - yieldedAtMs >= YIELD_INTERVAL_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      yieldedAtMs = performance.now();
    }
    // React Native's `AbortSignal` has no `throwIfAborted`.
    if (signal.aborted) throw new Error(`task was aborted after ${completedBytes} bytes`);
  }

  return {
    setTotalBytes(byteCount) {
      totalBytes = byteCount;
    },
    addCompletedBytes(byteCount) {
      completedBytes += byteCount;
      const percent =
        completedBytes < totalBytes ? Math.floor((100 * completedBytes) / totalBytes) : 100;
      if (percent !== reportedPercent) onProgress(percent);
      reportedPercent = percent;
      return yieldControl();
    },
    yieldControl,
  };
}
