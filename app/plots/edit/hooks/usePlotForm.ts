import { useState } from 'react';

import { useStackNavigation } from '@/app/navigation/routes';
import { useServices } from '@/context/ServicesContext';
import { useSettings } from '@/context/SettingsContext';
import type { UnfinishedForm } from '@/core/forms/unfinishedForm';
import type { Plot } from '@/core/plots/plot';
import {
  getPlotValues,
  parsePlotValues,
  type PlotFormResult,
  type PlotValues,
  plotValuesSchema,
} from '@/core/plots/plotForm';
import { type DiaryForm, useDiaryForm } from '@/hooks/forms/useDiaryForm';

type NumberField = 'area' | 'price';

export interface PlotFormState extends DiaryForm<PlotValues>, PlotFormResult {
  /** The field being typed in. Its error is hidden, because "1,5" is on the way to "1,500". */
  activeField: NumberField | null;
  setActiveField: (field: NumberField | null) => void;
  /** True after a refused Save, until the errors are corrected. */
  isSaveRefused: boolean;
  savePlot: () => void;
}

export function usePlotForm(plot: Plot, restoredForm: UnfinishedForm | undefined): PlotFormState {
  const navigation = useStackNavigation();
  const { plotService } = useServices();
  const settings = useSettings();
  const [activeField, setActiveField] = useState<NumberField | null>(null);
  const [hasPressedSave, setHasPressedSave] = useState(false);
  const form = useDiaryForm({
    target: { screen: 'PlotEdit', plotId: plot.id, visitId: null },
    schema: plotValuesSchema,
    initialValues: getPlotValues(plot, settings),
    imageKind: 'deedScan',
    restoredForm,
  });
  const result = parsePlotValues(form.values, plot, settings);
  const { changes } = result;

  function savePlot(): void {
    setActiveField(null);
    setHasPressedSave(true);
    if (changes === null) return;
    form.saveForm(async ({ id, images, removedImageIds }) => {
      await plotService.savePlotEdit({
        formId: id,
        plotId: plot.id,
        changes,
        addedDeedScans: images,
        removedDeedScanIds: removedImageIds,
      });
      navigation.popTo('PlotDetail', { plotId: plot.id });
    });
  }

  const isSaveRefused = hasPressedSave && changes === null && activeField === null;
  return { ...form, ...result, activeField, setActiveField, isSaveRefused, savePlot };
}
