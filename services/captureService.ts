import type { LocationFix } from '@/core/dependencies/locationService';
import type { ImportedImage } from '@/core/images/image';
import { isMoreAccurate } from '@/core/location/fixRules';
import { createPlot, getPlotLocation, type PlotLocation } from '@/core/plots/plot';
import * as formRepository from '@/database/formRepository';
import * as plotRepository from '@/database/plotRepository';

import type { ServiceContext } from './serviceContext';
import { recordVisit } from './visitService';

interface Capture {
  formId: string;
  /** The saved plot that gets the visit. Null creates a plot. */
  existingPlotId: string | null;
  visitedAt: string;
  location: PlotLocation | null;
  currency: string;
  rating: number | null;
  photos: ImportedImage[];
}

export interface CaptureService {
  /** Returns the ID of the plot. */
  saveCapture: (capture: Capture) => Promise<string>;
  /** Stores a more accurate fix that arrived after Save, unless the user has set the pin since. */
  attachLateFix: (plotId: string, fix: LocationFix) => Promise<void>;
}

export function createCaptureService({ database, generateId }: ServiceContext): CaptureService {
  return {
    saveCapture: ({ formId, existingPlotId, visitedAt, location, currency, rating, photos }) =>
      database.runTransaction(async (sql) => {
        const plotId = existingPlotId ?? generateId();
        const createdAt = new Date().toISOString();
        const visit = {
          id: generateId(),
          plotId,
          visitedAt,
          rating,
          weather: null,
          weatherNote: null,
          thoughts: null,
          createdAt,
        };

        await formRepository.deleteForm(sql, formId);
        if (existingPlotId === null) {
          const plot = createPlot({
            id: plotId,
            status: 'active',
            currency,
            // An untitled plot shows this date, and a restored capture can be saved days later.
            createdAt: new Date(visitedAt).toISOString(),
            ...location,
          });
          await plotRepository.insertPlot(sql, plot);
        }
        await recordVisit(sql, visit, photos);
        return plotId;
      }),

    attachLateFix: (plotId, { lat, lng, accuracyM }) =>
      database.runTransaction(async (sql) => {
        const plot = await plotRepository.findPlot(sql, plotId);
        const storedLocation = plot && getPlotLocation(plot);
        const hasManualPin = storedLocation?.accuracyM === null;
        if (hasManualPin || !isMoreAccurate({ accuracyM }, storedLocation)) return;
        await plotRepository.updatePlot(sql, plotId, { lat, lng, accuracyM });
      }),
  };
}
