import { createObservable, type Observable } from '@/core/dependencies/observable';

import { type Conditions, observeCondition } from '../conditions';

const BACKGROUND_DURATION_MS = 100;

/**
 * Follows `isForeground`, and is briefly false after the location or camera condition changes.
 * The app rereads its permissions when it returns to the foreground from the system settings.
 */
export function resumeOnPermissionChange(
  isForeground: Observable<boolean>,
  conditions: Conditions,
): Observable<boolean> {
  const simulatedIsForeground = createObservable(isForeground.getValue());

  function copyForegroundState(): void {
    simulatedIsForeground.setValue(isForeground.getValue());
  }

  function handlePermissionChange(): void {
    simulatedIsForeground.setValue(false);
    setTimeout(copyForegroundState, BACKGROUND_DURATION_MS);
  }

  isForeground.subscribe(copyForegroundState);
  observeCondition(conditions, ({ location }) => location).subscribe(handlePermissionChange);
  observeCondition(conditions, ({ camera }) => camera).subscribe(handlePermissionChange);
  return simulatedIsForeground;
}
