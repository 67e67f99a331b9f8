import { z } from 'zod';

import {
  createObservable,
  type Observable,
  type WritableObservable,
} from '@/core/dependencies/observable';

/** An absent or unknown value falls back to the default. */
const conditionsSchema = z.object({
  location: z.enum(['normal', 'slow', 'approximate', 'denied']).catch('normal'),
  camera: z.enum(['allowed', 'denied']).catch('allowed'),
  storage: z.enum(['normal', 'full']).catch('normal'),
  database: z.enum(['normal', 'slow', 'unreadable', 'unopenable']).catch('normal'),
  network: z.enum(['online', 'offline']).catch('online'),
  routing: z.enum(['simulated', 'fake', 'live']).catch('simulated'),
  locale: z.string().catch('en-TH'),
  fontScale: z.coerce.number().positive().catch(1),
});

export type ConditionValues = z.infer<typeof conditionsSchema>;

/** The state of the simulated phone. The fakes read it, and the dev controls and tests set it. */
export type Conditions = WritableObservable<ConditionValues>;

export function createConditions(parameters: Record<string, unknown> = {}): Conditions {
  return createObservable(conditionsSchema.parse(parameters));
}

export function updateConditions(conditions: Conditions, changes: Record<string, unknown>): void {
  conditions.setValue(conditionsSchema.parse({ ...conditions.getValue(), ...changes }));
}

export function observeCondition<T>(
  conditions: Conditions,
  selectValue: (values: ConditionValues) => T,
): Observable<T> {
  const observable = createObservable(selectValue(conditions.getValue()));
  conditions.subscribe(() => observable.setValue(selectValue(conditions.getValue())));
  return observable;
}
