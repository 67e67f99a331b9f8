import type { ReactElement } from 'react';

import { ListRow } from './ListRow';

const ICONS = {
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
} as const;

interface ChoiceRowProps {
  role: keyof typeof ICONS;
  label: string;
  description?: string | null;
  value?: string | null;
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ isChecked, ...rowProps }: ChoiceRowProps): ReactElement {
  const { checked, unchecked } = ICONS[rowProps.role];
  return (
    <ListRow
      {...rowProps}
      aria-checked={isChecked}
      icon={isChecked ? checked : unchecked}
      iconColor={isChecked ? 'primary' : 'outline'}
    />
  );
}
