import { createObservable } from '@/core/dependencies/observable';
import { createConditions } from '@/dev/conditions';
import { createFakeLocationService } from '@/dev/fakes/createFakeLocationService';

/** Location dependencies that deliver no fix of their own in the first 20 s. */
export function createFixSource() {
  return {
    locationService: createFakeLocationService(createConditions({ location: 'slow' })),
    isForeground: createObservable(true),
  };
}

/** Moves the clock without running timers, as when the system suspends the app. */
export function advanceClock(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
}
