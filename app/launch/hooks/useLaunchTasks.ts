import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesContext';
import { useShowSnackbar } from '@/context/SnackbarContext';
import { getPhotoErrorMessage } from '@/locales/errorMessages';
import type { Launch } from '@/services/launchDiary';

/** Keeps the directory scan from competing with the first screen. */
const ORPHAN_SCAN_DELAY_MS = 5000;

/** Reports a failed photo recovery, and deletes the files that earlier launches left behind. */
export function useLaunchTasks({ services, imageRecoveryError }: Launch): void {
  const { t } = useTranslation();
  const { fileStore } = useDependencies();
  const showSnackbar = useShowSnackbar();
  const showPhotoError = useEffectEvent((error: unknown) =>
    showSnackbar(getPhotoErrorMessage(t, error)),
  );

  useEffect(() => {
    if (imageRecoveryError) showPhotoError(imageRecoveryError);
  }, [imageRecoveryError]);

  useEffect(() => {
    // A failure of either deletion only leaves the files for the next launch.
    fileStore.deleteTemporaryFiles().catch(() => {});
    const timer = setTimeout(() => {
      services.diskService.deleteOrphanFiles().catch(() => {});
    }, ORPHAN_SCAN_DELAY_MS);
    return () => clearTimeout(timer);
  }, [fileStore, services]);
}
