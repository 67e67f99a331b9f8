import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowSnackbar } from '@/context/SnackbarContext';
import { getSaveErrorMessage } from '@/locales/errorMessages';

interface Action<Input> {
  /** Does nothing while an earlier call is running, so a double tap writes once. */
  run: (input: Input) => void;
  isPending: boolean;
}

/** A write that the user starts. It reloads the queries, and shows a failure in the snackbar. */
export function useAction<Input = void>(
  operation: (input: Input) => Promise<unknown>,
): Action<Input> {
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  // `isPending` changes only on the next render, which a second tap can precede.
  const isRunningRef = useRef(false);
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => operation(input),
    onError: (error) => showSnackbar(getSaveErrorMessage(t, error)),
    onSettled: () => {
      isRunningRef.current = false;
    },
  });

  function runOnce(input: Input): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutate(input);
  }

  return { run: runOnce, isPending };
}
