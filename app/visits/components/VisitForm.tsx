import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { DateField } from '@/components/fields/DateField';
import { TextField } from '@/components/fields/TextField';
import { FormImagesSection } from '@/components/images/FormImagesSection';
import { RatingInput } from '@/components/rating/RatingInput';
import { FormScreen } from '@/components/screen/FormScreen';
import { Section } from '@/components/Section';
import { Typography } from '@/components/Typography';
import { extractLocalDate, replaceLocalDate } from '@/core/calendar/localDate';
import type { UnfinishedForm } from '@/core/forms/unfinishedForm';
import type { PlotDetail } from '@/core/plots/plot';
import type { Visit } from '@/core/visits/visit';

import { DeleteVisitButton } from './DeleteVisitButton';
import { WeatherChips } from './WeatherChips';
import { useVisitForm } from '../hooks/useVisitForm';

interface VisitFormProps {
  title: string;
  plot: PlotDetail;
  /** Null for a new visit. */
  visit: Visit | null;
  restoredForm?: UnfinishedForm;
}

export function VisitForm({ title, plot, visit, restoredForm }: VisitFormProps): ReactElement {
  const { t } = useTranslation();
  const { form, saveVisit, deleteVisit } = useVisitForm(plot.id, visit, restoredForm);
  const { values, setValues } = form;

  return (
    <FormScreen
      title={title}
      form={form}
      onSave={saveVisit}
      headerActions={
        visit && <DeleteVisitButton visit={visit} onDelete={() => deleteVisit(visit.id)} />
      }
    >
      <DateField
        date={extractLocalDate(values.visitedAt)}
        onChange={(date) => setValues({ visitedAt: replaceLocalDate(values.visitedAt, date) })}
      />
      <Card isPadded>
        <Typography variant="value" isBold isCentred>
          {t('visitEdit.ratingPrompt')}
        </Typography>
        <RatingInput rating={values.rating} onChange={(rating) => setValues({ rating })} />
      </Card>
      <Section title={t('visitEdit.weather')}>
        <WeatherChips weather={values.weather} onChange={(weather) => setValues({ weather })} />
        <TextField
          label={t('visitEdit.weatherNote')}
          value={values.weatherNote}
          onChangeText={(weatherNote) => setValues({ weatherNote })}
        />
      </Section>
      <FormImagesSection
        title={t('photos.title')}
        addLabel={t('photos.take')}
        form={form}
        savedImages={plot.photos.filter((photo) => photo.ownerId === visit?.id)}
      />
      <TextField
        kind="paragraph"
        label={t('visitEdit.thoughts')}
        value={values.thoughts}
        onChangeText={(thoughts) => setValues({ thoughts })}
      />
    </FormScreen>
  );
}
