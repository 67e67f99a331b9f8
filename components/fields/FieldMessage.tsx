import type { ReactElement } from 'react';

import { Typography } from '../Typography';

interface FieldMessageProps {
  message: string;
  isError?: boolean;
}

/** A hint or an error under a field. */
export function FieldMessage({ message, isError = false }: FieldMessageProps): ReactElement {
  return (
    <Typography variant="caption" aria-live="polite" color={isError ? 'error' : 'onSurfaceVariant'}>
      {message}
    </Typography>
  );
}
