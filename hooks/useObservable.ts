import { useSyncExternalStore } from 'react';

import type { Observable } from '@/core/dependencies/observable';

export function useObservable<T>({ subscribe, getValue }: Observable<T>): T {
  return useSyncExternalStore(subscribe, getValue);
}
