import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField } from '@/components/fields/PickerField';
import { TextField } from '@/components/fields/TextField';
import { FormImagesSection } from '@/components/images/FormImagesSection';
import { EditableLocationCard } from '@/components/location/EditableLocationCard';
import { FormScreen } from '@/components/screen/FormScreen';
import { Section } from '@/components/Section';
import { useSettings } from '@/context/SettingsContext';
import type { UnfinishedForm } from '@/core/forms/unfinishedForm';
import {
  DOCUMENT_TYPES,
  getPinLocation,
  getPlotLocation,
  type PlotDetail,
} from '@/core/plots/plot';

import { AreaSection } from './AreaSection';
import { LandSection } from './LandSection';
import { PriceSection } from './PriceSection';
import { usePlotForm } from '../hooks/usePlotForm';

interface PlotFormProps {
  plot: PlotDetail;
  restoredForm?: UnfinishedForm;
}

export function PlotForm({ plot, restoredForm }: PlotFormProps): ReactElement {
  const { t } = useTranslation();
  const { region } = useSettings();
  const form = usePlotForm(plot, restoredForm);
  const { values, setValues } = form;
  const storedName = plot.name ?? '';

  return (
    <FormScreen
      title={t('plotEdit.title')}
      form={form}
      onSave={form.savePlot}
      validationMessage={form.isSaveRefused ? t('form.invalidFields') : null}
    >
      <TextField
        label={t('plot.name')}
        value={values.name ?? storedName}
        onChangeText={(name) => setValues({ name: name === storedName ? null : name })}
      />
      <AreaSection form={form} />
      <PriceSection form={form} />
      <LandSection form={form} />
      <Section title={t('location.title')}>
        <EditableLocationCard
          location={values.pin ? getPinLocation(values.pin) : getPlotLocation(plot)}
          onPinChange={(pin) => setValues({ pin })}
        />
      </Section>
      <FormImagesSection
        title={t('plot.titleDeed')}
        addLabel={t('images.deedScan.add')}
        form={form}
        savedImages={plot.deedScans}
      >
        {(region === 'TH' || plot.documentType !== null) && (
          <PickerField
            label={t('plot.documentType')}
            value={values.documentType}
            values={DOCUMENT_TYPES}
            getLabel={(documentType) => t(`documentType.${documentType}`)}
            onChange={(documentType) => setValues({ documentType })}
          />
        )}
      </FormImagesSection>
      <Section title={t('plotEdit.contactAndNotes')}>
        <TextField
          label={t('plotEdit.contactName')}
          autoCapitalize="words"
          value={values.contactName}
          onChangeText={(contactName) => setValues({ contactName })}
        />
        <TextField
          kind="number"
          inputMode="tel"
          label={t('plotEdit.contactPhone')}
          value={values.contactPhone}
          onChangeText={(contactPhone) => setValues({ contactPhone })}
        />
        <TextField
          kind="paragraph"
          label={t('plot.notes')}
          value={values.notes}
          onChangeText={(notes) => setValues({ notes })}
        />
      </Section>
    </FormScreen>
  );
}
