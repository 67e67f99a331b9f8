import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '@/components/Columns';
import { PickerField } from '@/components/fields/PickerField';
import { TextField } from '@/components/fields/TextField';
import { Section } from '@/components/Section';
import { ASPECTS, SLOPES, SOILS } from '@/core/plots/plot';

import type { PlotFormState } from '../hooks/usePlotForm';

interface LandSectionProps {
  form: PlotFormState;
}

export function LandSection({ form: { values, setValues } }: LandSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('plotEdit.land')}>
      <Columns>
        <PickerField
          label={t('plot.aspect')}
          value={values.aspect}
          values={ASPECTS}
          getLabel={(aspect) => t(`aspect.${aspect}`)}
          onChange={(aspect) => setValues({ aspect })}
        />
        <PickerField
          label={t('plot.slope')}
          value={values.slope}
          values={SLOPES}
          getLabel={(slope) => t(`slope.${slope}`)}
          onChange={(slope) => setValues({ slope })}
        />
      </Columns>
      <Columns>
        <PickerField
          label={t('plot.soil')}
          value={values.soil}
          values={SOILS}
          getLabel={(soil) => t(`soil.${soil}`)}
          onChange={(soil) => setValues({ soil })}
        />
        <TextField
          label={t('plotEdit.soilNote')}
          value={values.soilNote}
          onChangeText={(soilNote) => setValues({ soilNote })}
        />
      </Columns>
    </Section>
  );
}
