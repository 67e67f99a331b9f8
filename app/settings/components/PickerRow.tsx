import type { ReactElement } from 'react';

import { PickerMenu } from '@/components/fields/PickerMenu';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';

interface PickerRowProps<Value extends string> {
  icon: IconName;
  label: string;
  value: Value;
  values: readonly Value[];
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

/** A setting that is chosen from a short list. */
export function PickerRow<Value extends string>({
  icon,
  label,
  value,
  values,
  getLabel,
  onChange,
}: PickerRowProps<Value>): ReactElement {
  return (
    <PickerMenu
      label={label}
      value={value}
      values={values}
      getLabel={getLabel}
      onChange={onChange}
      renderAnchor={(openMenu) => (
        <ListRow
          icon={icon}
          label={label}
          value={getLabel(value)}
          trailingIcon="menu-down"
          onPress={openMenu}
        />
      )}
    />
  );
}
