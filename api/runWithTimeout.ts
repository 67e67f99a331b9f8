/**
 * Runs `operation` under one deadline for all of its requests. After `timeoutMs` the signal aborts
 * and the result rejects, even if `operation` ignores the signal.
 */
export function runWithTimeout<Result>(
  timeoutMs: number,
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const result = operation(controller.signal);
    const timer = setTimeout(() => {
      reject(new Error(`Operation timed out after ${timeoutMs} ms`));
      controller.abort();
    }, timeoutMs);
    result.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
