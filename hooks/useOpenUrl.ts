import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesContext';
import { useShowSnackbar } from '@/context/SnackbarContext';

/** Returns a function that opens a URL in another app and reports a failure in the snackbar. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { systemActions } = useDependencies();
  const showSnackbar = useShowSnackbar();

  return (url) => {
    systemActions.openUrl(url).catch(() => showSnackbar(t('errors.openFailed')));
  };
}
