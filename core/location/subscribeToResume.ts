import type { Observable, Unsubscribe } from '@/core/dependencies/observable';

/** Calls `onResume` each time the app returns to the foreground. */
export function subscribeToResume(
  isForeground: Observable<boolean>,
  onResume: (backgroundDurationMs: number) => void,
): Unsubscribe {
  let backgroundStartMs = Date.now();
  return isForeground.subscribe(() => {
    if (isForeground.getValue()) onResume(Date.now() - backgroundStartMs);
    else backgroundStartMs = Date.now();
  });
}
