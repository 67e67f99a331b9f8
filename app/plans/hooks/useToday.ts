import { useSyncExternalStore } from 'react';

import { useDependencies } from '@/context/DependenciesContext';
import { getLocalDate, type LocalDate } from '@/core/calendar/localDate';

/** Also updates when the app returns to the foreground on a later day. */
export function useToday(): LocalDate {
  const { isForeground } = useDependencies();
  return useSyncExternalStore(isForeground.subscribe, () => getLocalDate(new Date()));
}
