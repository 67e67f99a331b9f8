import { AppState } from 'react-native';

import { createObservable, type Observable } from '@/core/dependencies/observable';

function observeIsForeground(): Observable<boolean> {
  // iOS reports `inactive` behind a system prompt, where timers and location updates still run.
  const observable = createObservable(AppState.currentState !== 'background');
  AppState.addEventListener('change', (appState) => observable.setValue(appState !== 'background'));
  return observable;
}

export const isForeground = observeIsForeground();
