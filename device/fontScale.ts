import { Dimensions } from 'react-native';

import type { Observable } from '@/core/dependencies/observable';

export const fontScale: Observable<number> = {
  getValue: () => Dimensions.get('window').fontScale,
  subscribe(listener) {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
