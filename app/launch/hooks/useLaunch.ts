import { useEffect, useState } from 'react';

import { useDependencies } from '@/context/DependenciesContext';
import { type Launch, launchDiary } from '@/services/launchDiary';

type LaunchState =
  | { status: 'pending' }
  | { status: 'ready'; launch: Launch }
  | { status: 'failed'; error: unknown };

/** Opens the diary behind the splash screen. */
export function useLaunch(): { state: LaunchState; retryLaunch: () => void } {
  const dependencies = useDependencies();
  const [state, setState] = useState<LaunchState>({ status: 'pending' });

  useEffect(() => {
    if (state.status !== 'pending') {
      dependencies.systemActions.hideSplashScreen();
      return;
    }
    launchDiary(dependencies).then(
      (launch) => setState({ status: 'ready', launch }),
      (error: unknown) => setState({ status: 'failed', error }),
    );
  }, [dependencies, state.status]);

  return { state, retryLaunch: () => setState({ status: 'pending' }) };
}
