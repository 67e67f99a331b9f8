import { addEventListener, configure } from '@react-native-community/netinfo';

import { createObservable, type Observable } from '@/core/dependencies/observable';

function observeIsOnline(): Observable<boolean> {
  const observable = createObservable(true);
  // The reachability check polls a Google server on iOS. `configure` drops existing listeners.
  configure({ reachabilityShouldRun: () => false });
  // Without that check, `isInternetReachable` is always false on iOS.
  addEventListener(({ isConnected }) => observable.setValue(isConnected !== false));
  return observable;
}

export const isOnline = observeIsOnline();
