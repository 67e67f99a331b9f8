import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '@/components/Columns';
import { FieldMessage } from '@/components/fields/FieldMessage';
import { TextField } from '@/components/fields/TextField';
import { Section } from '@/components/Section';
import { useFormatters } from '@/context/LocaleContext';
import { useSettings } from '@/context/SettingsContext';
import { expandWholeArea } from '@/core/area/areaFields';
import { UNITS_BY_SYSTEM } from '@/core/area/areaUnits';

import type { PlotFormState } from '../hooks/usePlotForm';

interface AreaSectionProps {
  form: PlotFormState;
}

export function AreaSection({ form }: AreaSectionProps): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const { formatShortArea } = useFormatters();
  const { areaTexts } = form.values;
  const { entryUnits } = UNITS_BY_SYSTEM[settings.unitSystem];
  const errors = form.activeField === 'area' ? [] : form.areaFields.errors;
  const firstError = errors.find(Boolean);
  const areaSqM = form.areaFields.area?.areaSqM ?? null;

  function handleChangeText(fieldIndex: number, text: string): void {
    const texts = entryUnits.map((_unit, index) =>
      index === fieldIndex ? text : (areaTexts[index] ?? ''),
    );
    // A typed "2-1-5" can be on the way to "2-1-50", so only a paste is expanded at once.
    const isPaste = text.length > (areaTexts[fieldIndex]?.length ?? 0) + 1;
    form.setActiveField('area');
    form.setValues({ areaTexts: isPaste ? expandWholeArea(texts, settings) : texts });
  }

  function handleBlur(): void {
    form.setActiveField(null);
    form.setValues({ areaTexts: expandWholeArea(areaTexts, settings) });
  }

  return (
    <Section title={t('plot.area')}>
      <Columns>
        {entryUnits.map((unit, index) => (
          <TextField
            key={unit}
            kind="number"
            selectTextOnFocus
            label={t(`area.unit.${unit}`)}
            value={areaTexts[index] ?? ''}
            isInvalid={Boolean(errors[index])}
            onChangeText={(text) => handleChangeText(index, text)}
            onBlur={handleBlur}
          />
        ))}
      </Columns>
      {firstError && <FieldMessage isError message={t(`plotEdit.areaError.${firstError}`)} />}
      {areaSqM !== null && (
        <FieldMessage message={t('plotEdit.savesAs', { area: formatShortArea(areaSqM) })} />
      )}
    </Section>
  );
}
