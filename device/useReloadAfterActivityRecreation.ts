import { reloadAppAsync } from 'expo';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

let hasMountedRoot = false;

/**
 * Android recreates the activity after a font size or locale change, and can destroy it behind the
 * camera. The root component then mounts again in the same runtime, in which expo-image-picker no
 * longer opens and the previous mount can still hold a transaction. A reload resets both.
 * Returns true until the reload has been requested.
 */
export function useReloadAfterActivityRecreation(): boolean {
  const [needsReload, setNeedsReload] = useState(Platform.OS === 'android' && hasMountedRoot);

  useEffect(() => {
    hasMountedRoot = true;
    if (!needsReload) return;
    const finishRequest = () => setNeedsReload(false);
    reloadAppAsync('Activity was recreated').then(finishRequest, finishRequest);
  }, [needsReload]);

  return needsReload;
}
