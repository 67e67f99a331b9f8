import { useEffect, useRef, useState } from 'react';

import type { TaskOptions } from '@/core/backup/createProgressTracker';

export interface TaskProgress {
  /** Null until the amount of work is known. */
  percent: number | null;
  isCancelling: boolean;
}

type TaskState<Result> =
  | { status: 'idle' }
  | ({ status: 'running' } & TaskProgress)
  | { status: 'succeeded'; result: Result }
  | { status: 'failed'; error: unknown };

type Operation<Result> = (options: TaskOptions) => Promise<Result>;

interface CancellableTask<Result> {
  state: TaskState<Result>;
  /** Never rejects. Does nothing while an earlier call is running. */
  runTask: (operation: Operation<Result>) => Promise<void>;
  /** The task stays `running` until its operation has cleaned up. */
  cancelTask: () => void;
  resetTask: () => void;
}

/** Tracks a long operation that reports progress. Unmounting aborts it. */
export function useCancellableTask<Result>(): CancellableTask<Result> {
  const [state, setState] = useState<TaskState<Result>>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function updateProgress(changes: Partial<TaskProgress>): void {
    setState((current) => (current.status === 'running' ? { ...current, ...changes } : current));
  }

  async function runTask(operation: Operation<Result>): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setState({ status: 'running', percent: null, isCancelling: false });

    try {
      const result = await operation({
        signal,
        onProgress: (percent) => updateProgress({ percent }),
      });
      setState({ status: 'succeeded', result });
    } catch (error) {
      setState(signal.aborted ? { status: 'idle' } : { status: 'failed', error });
    }
    controllerRef.current = null;
  }

  function cancelTask(): void {
    controllerRef.current?.abort();
    updateProgress({ isCancelling: true });
  }

  return { state, runTask, cancelTask, resetTask: () => setState({ status: 'idle' }) };
}
