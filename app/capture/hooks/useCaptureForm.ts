import { useEffect, useEffectEvent, useState } from 'react';
import { z } from 'zod';

import { useStackNavigation } from '@/app/navigation/routes';
import { useServices } from '@/context/ServicesContext';
import { useSettings } from '@/context/SettingsContext';
import { getLocalDateTime } from '@/core/calendar/localDate';
import type { LocationFix } from '@/core/dependencies/locationService';
import type { UnfinishedForm } from '@/core/forms/unfinishedForm';
import { coordinatesSchema } from '@/core/geo/coordinates';
import { isApproximateFix, isMoreAccurate } from '@/core/location/fixRules';
import { getPinLocation, plotLocationSchema } from '@/core/plots/plot';
import type { NearbyPlot } from '@/core/plots/plotDistance';
import { visitSchema } from '@/core/visits/visit';
import { type DiaryForm, useDiaryForm } from '@/hooks/forms/useDiaryForm';
import { useNearbyPlot } from '@/hooks/useNearbyPlot';

import { useCaptureFix } from './useCaptureFix';
import { useLateFixWatch } from './useLateFixWatch';

const captureValuesSchema = visitSchema.pick({ visitedAt: true, rating: true }).extend({
  fix: plotLocationSchema.nullable(),
  /** Takes precedence over `fix`. */
  pin: coordinatesSchema.nullable(),
  /** The nearby plot that the user chose to add this visit to. */
  acceptedPlotId: z.string().nullable(),
});

type CaptureValues = z.infer<typeof captureValuesSchema>;

interface CaptureForm {
  form: DiaryForm<CaptureValues>;
  isWatchingLocation: boolean;
  nearbyPlot: NearbyPlot | null;
  /** The accepted plot, for as long as it is the nearby one. */
  existingPlotId: string | null;
  saveCapture: () => void;
}

export function useCaptureForm(restoredForm: UnfinishedForm | undefined): CaptureForm {
  const navigation = useStackNavigation();
  const { captureService, positionService } = useServices();
  const { currency } = useSettings();
  const [visitedAt] = useState(() => getLocalDateTime(new Date()));
  const form = useDiaryForm<CaptureValues>({
    target: { screen: 'Capture', plotId: null, visitId: null },
    schema: captureValuesSchema,
    initialValues: { visitedAt, rating: null, fix: null, pin: null, acceptedPlotId: null },
    isChanged: ({ rating, pin }) => rating !== null || pin !== null,
    restoredForm,
  });
  const { fix, pin, acceptedPlotId } = form.values;
  const location = pin ? getPinLocation(pin) : fix;
  const nearbyPlot = useNearbyPlot(location);
  const existingPlotId = acceptedPlotId === nearbyPlot?.plot.id ? acceptedPlotId : null;
  const startLateFixWatch = useLateFixWatch();

  function handleFix({ lat, lng, accuracyM }: LocationFix): void {
    // A restarted watch does not know the fixes of the previous one.
    if (isMoreAccurate({ accuracyM }, fix)) form.setValues({ fix: { lat, lng, accuracyM } });
  }

  // A restored capture takes no fix, because the user can be at another plot by now.
  const isWatchingLocation = useCaptureFix(!form.isRestored && pin === null, handleFix);
  // On Android the GPS is off behind the camera, so Save often precedes the first precise fix.
  const needsLateFix =
    isWatchingLocation && existingPlotId === null && (fix === null || isApproximateFix(fix));

  const openCamera = useEffectEvent(() => {
    if (navigation.isFocused()) form.imagePicker.pickImages('camera');
  });
  useEffect(() => {
    // One permission prompt at a time: location first, then the camera.
    if (!form.isRestored) void positionService.requestAccess().then(() => openCamera());
  }, [form.isRestored, positionService]);

  function saveCapture(): void {
    form.saveForm(async ({ id, values, images }) => {
      const savedAtMs = Date.now();
      const plotId = await captureService.saveCapture({
        formId: id,
        existingPlotId,
        visitedAt: values.visitedAt,
        location,
        currency,
        rating: values.rating,
        photos: images,
      });
      if (needsLateFix) startLateFixWatch(plotId, savedAtMs);
      navigation.replace('PlotDetail', { plotId });
    });
  }

  return { form, isWatchingLocation, nearbyPlot, existingPlotId, saveCapture };
}
