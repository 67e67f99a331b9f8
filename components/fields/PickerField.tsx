import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonField } from './ButtonField';
import { PickerMenu } from './PickerMenu';

/** A picker item needs a string value, so this one stands for null. */
const NOT_SET = 'notSet';

interface PickerFieldProps<Value extends string> {
  label: string;
  value: Value | null;
  values: readonly Value[];
  getLabel: (value: Value) => string;
  onChange: (value: Value | null) => void;
}

/** An optional choice from a short list. */
export function PickerField<Value extends string>({
  label,
  value,
  values,
  getLabel,
  onChange,
}: PickerFieldProps<Value>): ReactElement {
  const { t } = useTranslation();

  return (
    <PickerMenu<Value | typeof NOT_SET>
      label={label}
      value={value ?? NOT_SET}
      values={[NOT_SET, ...values]}
      getLabel={(option) => (option === NOT_SET ? t('form.notSet') : getLabel(option))}
      onChange={(selectedValue) => onChange(selectedValue === NOT_SET ? null : selectedValue)}
      renderAnchor={(openMenu) => (
        <ButtonField label={label} text={value && getLabel(value)} onPress={openMenu} />
      )}
    />
  );
}
