import type { ReactElement } from 'react';

import { Icon } from '../Icon';

interface StarProps {
  size: number;
  isFilled: boolean;
}

export function Star({ size, isFilled }: StarProps): ReactElement {
  return (
    <Icon
      name={isFilled ? 'star' : 'star-outline'}
      size={size}
      color={isFilled ? 'rating' : 'outline'}
    />
  );
}
