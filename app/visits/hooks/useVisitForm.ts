import { z } from 'zod';

import { useStackNavigation } from '@/app/navigation/routes';
import { useServices } from '@/context/ServicesContext';
import { getLocalDateTime } from '@/core/calendar/localDate';
import type { UnfinishedForm } from '@/core/forms/unfinishedForm';
import { trimToNull } from '@/core/text/trimToNull';
import { type Visit, visitSchema } from '@/core/visits/visit';
import { type DiaryForm, useDiaryForm } from '@/hooks/forms/useDiaryForm';
import { useAction } from '@/hooks/useAction';

const visitValuesSchema = visitSchema
  .pick({ visitedAt: true, rating: true, weather: true })
  .extend({ weatherNote: z.string(), thoughts: z.string() });

type VisitValues = z.infer<typeof visitValuesSchema>;

interface VisitFormState {
  form: DiaryForm<VisitValues>;
  saveVisit: () => void;
  deleteVisit: (visitId: string) => void;
}

function getInitialValues(visit: Visit | null): VisitValues {
  return {
    visitedAt: visit?.visitedAt ?? getLocalDateTime(new Date()),
    rating: visit?.rating ?? null,
    weather: visit?.weather ?? null,
    weatherNote: visit?.weatherNote ?? '',
    thoughts: visit?.thoughts ?? '',
  };
}

export function useVisitForm(
  plotId: string,
  visit: Visit | null,
  restoredForm: UnfinishedForm | undefined,
): VisitFormState {
  const navigation = useStackNavigation();
  const { visitService } = useServices();
  const form = useDiaryForm({
    target: { screen: 'VisitEdit', plotId, visitId: visit?.id ?? null },
    schema: visitValuesSchema,
    initialValues: getInitialValues(visit),
    restoredForm,
  });

  function saveVisit(): void {
    form.saveForm(
      async ({ id: formId, values, images: addedPhotos, removedImageIds: removedPhotoIds }) => {
        const fields = {
          ...values,
          weatherNote: trimToNull(values.weatherNote),
          thoughts: trimToNull(values.thoughts),
        };
        const newVisit = { formId, plotId, fields, addedPhotos };
        if (visit)
          await visitService.saveVisitEdit({ ...newVisit, visitId: visit.id, removedPhotoIds });
        else await visitService.addVisit(newVisit);
        navigation.popTo('PlotDetail', { plotId });
      },
    );
  }

  const deleteAction = useAction(async (visitId: string) => {
    await visitService.deleteVisit(visitId);
    form.discardForm();
    navigation.popTo('PlotDetail', { plotId });
  });

  return { form, saveVisit, deleteVisit: deleteAction.run };
}
