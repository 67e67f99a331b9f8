import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useState,
} from 'react';

import { useRequiredContext } from './useRequiredContext';

/** Null hides the snackbar. */
type ShowSnackbar = (message: string | null) => void;

const SnackbarMessageContext = createContext<string | null>(null);
const ShowSnackbarContext = createContext<ShowSnackbar | null>(null);

/** Holds the message that the focused screen shows above its action bar. */
export function SnackbarProvider({ children }: PropsWithChildren): ReactElement {
  const [message, setMessage] = useState<string | null>(null);
  return (
    <ShowSnackbarContext value={setMessage}>
      <SnackbarMessageContext value={message}>{children}</SnackbarMessageContext>
    </ShowSnackbarContext>
  );
}

export function useSnackbarMessage(): string | null {
  return useContext(SnackbarMessageContext);
}

export function useShowSnackbar(): ShowSnackbar {
  return useRequiredContext(ShowSnackbarContext, 'ShowSnackbarContext');
}
